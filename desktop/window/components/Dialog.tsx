/** @jsxImportSource hono/jsx/dom */
import { useEffect, useRef, type PropsWithChildren } from 'hono/jsx/dom';

import { formatMessage } from '../localization';

interface DialogProps {
  title: string;
  description: string;
  submitLabel: string;
  submitVariant: 'primary' | 'destructive';
  /** Resolves to whether the dialog closes. */
  onSubmit: () => Promise<boolean>;
  onClose: () => void;
}

export function Dialog(props: PropsWithChildren<DialogProps>) {
  const { title, description, submitLabel, submitVariant, onSubmit, onClose, children } = props;
  const dialogRef = useRef<HTMLDialogElement>(null);

  useEffect(() => dialogRef.current?.showModal(), []);

  async function submitForm(event: Event): Promise<void> {
    event.preventDefault();
    if (await onSubmit()) dialogRef.current?.close();
  }

  return (
    <dialog ref={dialogRef} aria-label={title} onClose={onClose}>
      <form onSubmit={(event) => void submitForm(event)}>
        <h2>{title}</h2>
        <p>{description}</p>
        {children}
        <div className="dialog-actions">
          <button type="button" className="button" onClick={() => dialogRef.current?.close()}>
            {formatMessage('cancel')}
          </button>
          <button type="submit" className={`button ${submitVariant}`}>
            {submitLabel}
          </button>
        </div>
      </form>
    </dialog>
  );
}
