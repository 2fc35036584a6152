export const ROOT_URI = 'content://com.android.externalstorage.documents/tree/primary%3ASync';

function getChildUriPrefix(directoryUri: string): string {
  return directoryUri === ROOT_URI ? `${ROOT_URI}/document/primary%3ASync%2F` : `${directoryUri}%2F`;
}

/** expo-file-system's StorageAccessFramework over a provider that renames duplicates and does not truncate. */
export function createStorageProviderMock() {
  const contentsByUri = new Map<string, string>();

  async function createDocument(parentUri: string, name: string): Promise<string> {
    const uri = getChildUriPrefix(parentUri) + encodeURIComponent(name);
    if (contentsByUri.has(uri)) return createDocument(parentUri, `${name} (1)`);
    contentsByUri.set(uri, '');
    return uri;
  }

  async function readDocument(uri: string): Promise<string> {
    const content = contentsByUri.get(uri);
    if (content === undefined) throw new Error(`Location '${uri}' isn't readable.`);
    return content;
  }

  return {
    requestDirectoryPermissionsAsync: jest.fn(),
    makeDirectoryAsync: createDocument,
    createFileAsync: createDocument,
    readAsStringAsync: readDocument,
    readDirectoryAsync: jest.fn(async (directoryUri: string) => {
      const prefix = getChildUriPrefix(directoryUri);
      return [...contentsByUri.keys()].filter((uri) => uri.startsWith(prefix) && !uri.includes('%2F', prefix.length));
    }),
    async writeAsStringAsync(uri: string, content: string) {
      const previousContent = await readDocument(uri);
      contentsByUri.set(uri, content + previousContent.slice(content.length));
    },
    async deleteAsync(uri: string) {
      if (!contentsByUri.delete(uri)) throw new Error(`Location '${uri}' isn't deletable.`);
    },
  };
}
