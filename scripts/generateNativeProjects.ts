import { copyFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from './projectDirectory';
import { runExpo } from './runExpo';

const COPIED_FILE_NAMES = ['package.json', 'app.config.ts', 'appIdentity.json'];
const LINKED_DIRECTORY_NAMES = ['node_modules', 'assets', 'locales', 'plugins', 'src'];

/** Runs `expo prebuild` in `outputDirectory`, so that package.json and any existing ios/ and android/ stay unchanged. */
export function generateNativeProjects(outputDirectory: string): void {
  for (const fileName of COPIED_FILE_NAMES) {
    copyFileSync(path.join(PROJECT_DIRECTORY, fileName), path.join(outputDirectory, fileName));
  }
  for (const directoryName of LINKED_DIRECTORY_NAMES) {
    symlinkSync(path.join(PROJECT_DIRECTORY, directoryName), path.join(outputDirectory, directoryName), 'junction');
  }
  runExpo(['prebuild', '--no-install', '--template', './node_modules/expo/template.tgz'], outputDirectory);
}
