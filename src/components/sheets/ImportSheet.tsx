import { useTranslation } from 'react-i18next';
import { useCloseRoute } from '../../hooks/useCloseRoute';
import { useImport } from '../../hooks/useImport';
import { useImportFilePicker } from '../../hooks/useImportFilePicker';
import { useImportFileStore } from '../../store/importFileStore';
import { ImportCountRows } from '../settings/ImportCountRows';
import { UnsupportedFileNotice } from '../settings/UnsupportedFileNotice';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { ProgressCard } from '../ui/ProgressCard';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';

export function ImportSheet() {
  const { t } = useTranslation();
  const closeRoute = useCloseRoute();
  const pickImportFile = useImportFilePicker();
  const file = useImportFileStore((state) => state.file);
  const { readError, previewCounts, startImport, isImporting, progress, importErrorMessage, resultCounts } =
    useImport(file);
  const title = t('import.title');

  if (readError) {
    return (
      <Sheet title={title} footer={<Button label={t('import.chooseAnother')} onPress={pickImportFile} />}>
        <UnsupportedFileNotice error={readError} />
      </Sheet>
    );
  }

  if (resultCounts) {
    return (
      <Sheet title={title} footer={<Button label={t('common.done')} onPress={closeRoute} />}>
        <Notice
          icon="checkmark-circle"
          color="success"
          title={t('import.doneTitle')}
          message={t('import.doneMessage')}
        />
        <ImportCountRows counts={resultCounts} />
      </Sheet>
    );
  }

  if (!file || !previewCounts || isImporting) {
    return (
      <Sheet title={title} dismissal={isImporting ? 'block' : 'allow'}>
        <ProgressCard label={t(isImporting ? 'import.inProgress' : 'import.checking')} progress={progress} />
      </Sheet>
    );
  }

  return (
    <Sheet
      title={title}
      errorMessage={importErrorMessage}
      footer={<Button label={t('import.confirm')} onPress={startImport} />}
    >
      <Section title={file.name} caption={t('import.mergeCaption')}>
        <ImportCountRows counts={previewCounts} />
      </Section>
    </Sheet>
  );
}
