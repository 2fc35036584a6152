/** @jsxImportSource hono/jsx/dom */
import { useRef, useState } from 'hono/jsx/dom';

import type { DirectoryValidation } from '../../companion/CompanionStatus';
import { setSyncedDirectory } from '../companionApi';
import { formatMessage } from '../localization';
import { Dialog } from './Dialog';

const MAX_PATH_LENGTH = 1024;

interface SyncedDirectoryDialogProps {
  syncedDirectory: string | null;
  onClose: () => void;
}

export function SyncedDirectoryDialog({ syncedDirectory, onClose }: SyncedDirectoryDialogProps) {
  const inputRef = useRef<HTMLInputElement>(null);
  const [input, setInput] = useState(syncedDirectory ?? '');
  const [validation, setValidation] = useState<DirectoryValidation | 'failed'>('valid');

  async function saveDirectory(): Promise<boolean> {
    const result = (await setSyncedDirectory(input)) ?? 'failed';
    setValidation(result);
    return result === 'valid';
  }

  return (
    <Dialog
      title={formatMessage('synced.title')}
      description={formatMessage('synced.description')}
      submitLabel={formatMessage('save')}
      submitVariant="primary"
      onSubmit={saveDirectory}
      onClose={onClose}
    >
      <label className="field">
        {formatMessage('synced.label')}
        <input
          ref={inputRef}
          value={input}
          placeholder="~/Sync/Moonmark"
          maxLength={MAX_PATH_LENGTH}
          aria-invalid={String(validation !== 'valid')}
          aria-describedby="synced-directory-hint"
          onInput={() => setInput(inputRef.current?.value ?? '')}
        />
      </label>
      <p id="synced-directory-hint" className={validation === 'valid' ? 'metadata' : 'metadata danger'} role="status">
        {formatMessage(validation === 'valid' ? 'synced.hint' : `synced.error.${validation}`)}
      </p>
    </Dialog>
  );
}
