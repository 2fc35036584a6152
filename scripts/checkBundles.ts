import assert from 'node:assert/strict';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { z } from 'zod';
import { PROJECT_DIRECTORY } from './projectDirectory';
import { runExpo } from './runExpo';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');
/** hermes-compiler's Linux executable is x86-64 only. */
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

/** Returns paths from the project directory, with a leading `/`. */
function listBundledModules(platform: string): string[] {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(path.join(bundleDirectory, fileName), 'utf8'))
    .flatMap((sourceMap) => sourceMapSchema.parse(JSON.parse(sourceMap)).sources);
}

process.on('exit', () => rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true }));
runExpo(
  [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
    '--output-dir',
    OUTPUT_DIRECTORY,
    '--source-maps',
  ],
  PROJECT_DIRECTORY,
);

for (const platform of PLATFORMS) {
  const modulePaths = listBundledModules(platform);

  void test(`the ${platform} bundle contains the real adapters`, () => {
    assert.ok(modulePaths.includes('/src/platform/createDeviceDependencies.ts'));
  });

  void test(`the ${platform} bundle contains no module from dev/`, () => {
    const devModulePaths = modulePaths.filter((modulePath) => modulePath.startsWith('/dev/'));
    assert.deepEqual(devModulePaths, []);
  });
}
