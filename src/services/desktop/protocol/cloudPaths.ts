export const REGISTRATION_DIRECTORY_PATH = 'devices';

const RECORD_FILE_NAME_PATTERN = /^([\w-]+)\.json$/;

export function getRegistrationPath(deviceId: string): string {
  return `${REGISTRATION_DIRECTORY_PATH}/${deviceId}.json`;
}

export function getJobDirectoryPath(deviceId: string): string {
  return `jobs/${deviceId}`;
}

export function getJobPath(deviceId: string, jobId: string): string {
  return `${getJobDirectoryPath(deviceId)}/${jobId}.json`;
}

/** Returns the job or device ids in a directory listing, without temporary files and sync conflict copies. */
export function parseRecordIds(fileNames: string[]): string[] {
  return fileNames.flatMap((fileName) => RECORD_FILE_NAME_PATTERN.exec(fileName)?.[1] ?? []);
}
