import { create } from 'zustand';
import type { ImportFile } from '../platform/Dependencies';

/** The picked file. It is not serializable, so it cannot be a route parameter. */
export const useImportFileStore = create<{ file: ImportFile | null }>(() => ({ file: null }));

export function setImportFile(file: ImportFile): void {
  useImportFileStore.setState({ file });
}
