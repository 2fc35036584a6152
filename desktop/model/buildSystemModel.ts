import { spawnSync } from 'node:child_process';
import os from 'node:os';
import path from 'node:path';

import type { LanguageModel } from '../../src/services/summary/model/LanguageModel';
import { createExecutableModel } from './createExecutableModel';

const PACKAGE_DIRECTORY = path.join(__dirname, '../../modules/on-device-model');

/** Reads the CPU model, because process.arch is x64 when Node runs under Rosetta. */
function isAppleSilicon(): boolean {
  return os.platform() === 'darwin' && os.cpus().some((cpu) => cpu.model.includes('Apple'));
}

/**
 * Builds the Swift executable, or returns null on a computer that cannot run the model.
 * After a failed build the model's calls reject, which the window reports as `setupRequired`.
 */
export function buildSystemModel(): LanguageModel | null {
  if (!isAppleSilicon()) return null;

  spawnSync('arch', ['-arm64', 'swift', 'build', '--configuration', 'release'], {
    cwd: PACKAGE_DIRECTORY,
    stdio: 'inherit',
  });
  return createExecutableModel(path.join(PACKAGE_DIRECTORY, '.build/release/moonmark-model'));
}
