import { CloudStorage, CloudStorageError, CloudStorageErrorCode } from 'react-native-cloud-storage';
import { iCloudDirectory } from './iCloudDirectory';

const { DELETE_ERROR, DIRECTORY_NOT_FOUND, FILE_NOT_DOWNLOADABLE, FILE_NOT_FOUND, READ_ERROR } = CloudStorageErrorCode;

const storage = jest.mocked(CloudStorage);

function createError(code: CloudStorageErrorCode): CloudStorageError {
  return new CloudStorageError(code, code);
}

function setExistingPaths(...paths: string[]): void {
  storage.exists.mockImplementation(async (path, scope) => scope === 'documents' && paths.includes(path));
}

beforeEach(() => {
  jest.restoreAllMocks();
  // Each test starts with no iCloud account and enables only the calls that it expects.
  for (const methodName of ['exists', 'readdir', 'triggerSync', 'readFile', 'mkdir', 'writeFile', 'unlink'] as const) {
    jest.spyOn(CloudStorage, methodName).mockRejectedValue(createError(DIRECTORY_NOT_FOUND));
  }
});

it.each(['listFileNames', 'readFile', 'writeFile', 'deleteFile'] as const)(
  '%s rejects when there is no account',
  async (methodName) => {
    await expect(iCloudDirectory[methodName]('jobs/a.json', '')).rejects.toThrow('ERR_DIRECTORY_NOT_FOUND');
  },
);

it('lists a missing directory as empty', async () => {
  setExistingPaths();

  expect(await iCloudDirectory.listFileNames('jobs')).toEqual([]);
});

it('rejects when an existing directory cannot be read', async () => {
  setExistingPaths('jobs');
  storage.readdir.mockRejectedValue(createError(READ_ERROR));

  await expect(iCloudDirectory.listFileNames('jobs')).rejects.toThrow('ERR_READ_ERROR');
});

it('lists each placeholder once, under the name of its file', async () => {
  setExistingPaths('jobs');
  storage.readdir.mockResolvedValue(['a.json', '.a.json.icloud', '.b.json.icloud']);

  expect(await iCloudDirectory.listFileNames('jobs')).toEqual(['a.json', 'b.json']);
});

it('reads a file that iCloud has not uploaded yet', async () => {
  storage.triggerSync.mockRejectedValue(createError(FILE_NOT_DOWNLOADABLE));
  storage.readFile.mockResolvedValue('content');

  expect(await iCloudDirectory.readFile('jobs/a.json')).toBe('content');
  expect(storage.readFile).toHaveBeenCalledWith('jobs/a.json', 'documents');
});

it('starts the download of an undownloaded file and resolves to null', async () => {
  storage.triggerSync.mockResolvedValue();
  storage.readFile.mockRejectedValue(createError(FILE_NOT_FOUND));

  expect(await iCloudDirectory.readFile('jobs/a.json')).toBeNull();
  expect(storage.triggerSync).toHaveBeenCalledWith('jobs/.a.json.icloud', 'documents');
});

it('creates the parent directory of a written file', async () => {
  storage.mkdir.mockResolvedValue();
  storage.writeFile.mockResolvedValue();

  await iCloudDirectory.writeFile('jobs/device/a.json', 'content');

  expect(storage.mkdir).toHaveBeenCalledWith('jobs/device', 'documents');
  expect(storage.writeFile).toHaveBeenCalledWith('jobs/device/a.json', 'content', 'documents');
});

it.each(['jobs/a.json', 'jobs/.a.json.icloud'])('deletes a file that is stored as %s', async (storedPath) => {
  setExistingPaths(storedPath);
  storage.unlink.mockResolvedValue();

  await iCloudDirectory.deleteFile('jobs/a.json');

  expect(storage.unlink.mock.calls).toEqual([[storedPath, 'documents']]);
});

it('succeeds in deleting a missing file', async () => {
  setExistingPaths();

  await expect(iCloudDirectory.deleteFile('jobs/a.json')).resolves.toBeUndefined();
});

it('rejects when an existing file cannot be deleted', async () => {
  setExistingPaths('jobs/a.json');
  storage.unlink.mockRejectedValue(createError(DELETE_ERROR));

  await expect(iCloudDirectory.deleteFile('jobs/a.json')).rejects.toThrow('ERR_DELETE_ERROR');
});
