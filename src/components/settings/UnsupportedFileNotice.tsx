import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { UnsupportedFileError } from '../../services/backup/UnsupportedFileError';
import { Notice } from '../ui/Notice';

function describeCause(error: Error, t: TFunction): string {
  if (!(error instanceof UnsupportedFileError)) return t('import.causes.unreadable');
  if (!error.entry) return t(`import.causes.${error.reason}`);

  const { collection, position, field } = error.entry;
  const entry = t(`import.entries.${collection}`, { position });
  return field === null ? t('import.damagedEntry', { entry }) : t('import.damagedField', { entry, field });
}

export function UnsupportedFileNotice({ error }: { error: Error }) {
  const { t } = useTranslation();
  return (
    <Notice
      icon="document"
      color="danger"
      title={t('import.unsupportedFile')}
      message={t('import.unchanged', { cause: describeCause(error, t) })}
    />
  );
}
