import os from 'node:os';
import path from 'node:path';

import appIdentity from '../appIdentity.json';
import { acquireInstanceLock } from './acquireInstanceLock';
import { buildSystemModel } from './model/buildSystemModel';
import { openWindow } from './openWindow';
import { runProcess } from './runProcess';
import { startCompanion } from './startCompanion';

const INSTANCE_LOCK_PORT = 47_861;
const LIBRARY_DIRECTORY = path.join(os.homedir(), 'Library');
const ICLOUD_CONTAINER_NAME = `iCloud.${appIdentity.bundleIdentifier}`.replaceAll('.', '~');

/** Returns the name from System Settings on a Mac, and the host name elsewhere. */
async function getComputerName(): Promise<string> {
  const name = await runProcess('scutil', ['--get', 'ComputerName'], { timeoutMs: 2000 }).catch(() => os.hostname());
  return name.trim();
}

async function launchCompanion(): Promise<void> {
  // Two companions would overwrite each other's state file.
  if (!(await acquireInstanceLock(INSTANCE_LOCK_PORT))) {
    console.error(`Moonmark is already running, or another program is using port ${INSTANCE_LOCK_PORT}.`);
    process.exitCode = 1;
    return;
  }

  const { windowUrl } = await startCompanion({
    desktopName: await getComputerName(),
    model: buildSystemModel(),
    iCloudDirectory: path.join(LIBRARY_DIRECTORY, 'Mobile Documents', ICLOUD_CONTAINER_NAME, 'Documents'),
    stateDirectory: path.join(LIBRARY_DIRECTORY, 'Application Support', 'Moonmark'),
    onError: console.error,
  });
  await openWindow(windowUrl);
}

void launchCompanion();
