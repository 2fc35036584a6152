import { spawn } from 'node:child_process';
import { cpSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const require = createRequire(import.meta.url);
const devDirectory = import.meta.dirname;

// Metro cannot bundle sqlite-wasm, so the browser loads these files from public/.
const sqliteDirectory = path.dirname(require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm'));
for (const fileName of ['sqlite3.js', 'sqlite3.wasm']) {
  cpSync(path.join(sqliteDirectory, fileName), path.join(devDirectory, 'public', fileName));
}

const expoArguments = [require.resolve('expo/bin/cli'), 'start', devDirectory, ...process.argv.slice(2)];
const expoProcess = spawn(process.execPath, expoArguments, {
  // The Tailwind CLI reads its configuration from the working directory.
  cwd: path.dirname(devDirectory),
  // EXPO_OFFLINE removes the need for an Expo account and an internet connection.
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_TYPESCRIPT_SETUP: '1', ...process.env },
  stdio: 'inherit',
});

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expoProcess.kill(signal));
expoProcess.on('exit', (exitCode) => process.exit(exitCode ?? 1));
