import { StorageAccessFramework } from 'expo-file-system/legacy';
import { createStorageProviderMock, ROOT_URI } from '../../../test/helpers/nativeModules/createStorageProviderMock';
import { openSyncedDirectory, selectSyncedDirectory } from './syncedDirectory';

jest.mock('expo-file-system/legacy', () => ({ StorageAccessFramework: {} }));

const provider = jest.mocked(StorageAccessFramework);
const directory = openSyncedDirectory(ROOT_URI);

beforeEach(() => {
  Object.assign(provider, createStorageProviderMock());
});

describe('selectSyncedDirectory', () => {
  it('resolves to the URI of a directory in device storage', async () => {
    provider.requestDirectoryPermissionsAsync.mockResolvedValue({ granted: true, directoryUri: ROOT_URI });

    expect(await selectSyncedDirectory()).toBe(ROOT_URI);
  });

  it('resolves to null when cancelled', async () => {
    provider.requestDirectoryPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await selectSyncedDirectory()).toBeNull();
  });

  it('rejects a directory of another document provider', async () => {
    const directoryUri = 'content://com.example.drive/tree/42';
    provider.requestDirectoryPermissionsAsync.mockResolvedValue({ granted: true, directoryUri });

    await expect(selectSyncedDirectory()).rejects.toThrow(directoryUri);
  });
});

describe('openSyncedDirectory', () => {
  it('lists a missing directory as empty', async () => {
    expect(await directory.listFileNames('jobs/device')).toEqual([]);
  });

  it('reads a missing file as null', async () => {
    expect(await directory.readFile('jobs/device/a.json')).toBeNull();
  });

  it('creates missing parent directories', async () => {
    await directory.writeFile('jobs/device/a.json', 'content');

    expect(await provider.readAsStringAsync(`${ROOT_URI}/document/primary%3ASync%2Fjobs%2Fdevice%2Fa.json`)).toBe(
      'content',
    );
  });

  it('replaces a file with shorter content', async () => {
    await directory.writeFile('jobs/a.json', 'longer content');

    await directory.writeFile('jobs/a.json', 'short');

    expect(await directory.readFile('jobs/a.json')).toBe('short');
  });

  it('creates one parent directory for concurrent writes', async () => {
    await Promise.all([directory.writeFile('jobs/a.json', 'a'), directory.writeFile('jobs/b.json', 'b')]);

    expect(await directory.listFileNames('jobs')).toEqual(['a.json', 'b.json']);
  });

  it('deletes only the named file', async () => {
    await directory.writeFile('jobs/ba.json', 'ba');
    await directory.writeFile('jobs/a.json', 'a');

    await directory.deleteFile('jobs/a.json');

    expect(await directory.listFileNames('jobs')).toEqual(['ba.json']);
  });

  it('succeeds in deleting a missing file', async () => {
    await expect(directory.deleteFile('jobs/a.json')).resolves.toBeUndefined();
  });

  it.each(['listFileNames', 'readFile', 'writeFile', 'deleteFile'] as const)(
    '%s rejects when the permission is revoked',
    async (methodName) => {
      provider.readDirectoryAsync.mockRejectedValue(new Error('Permission denied'));

      await expect(directory[methodName]('jobs/a.json', '')).rejects.toThrow('Permission denied');
    },
  );
});
