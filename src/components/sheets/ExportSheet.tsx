import { useTranslation } from 'react-i18next';
import { showErrorToast } from '../../utils/ui/errorMessages';
import { useExport } from '../../hooks/useExport';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { ProgressCard } from '../ui/ProgressCard';
import { Sheet } from '../ui/Sheet';

export function ExportSheet() {
  const { t } = useTranslation();
  const { progress, result, error, retryExport } = useExport();
  const title = t('export.title');

  if (error) {
    return (
      <Sheet title={title} footer={<Button icon="refresh" label={t('common.retry')} onPress={retryExport} />}>
        <Notice
          icon="alert-circle"
          color="danger"
          title={t('export.failedTitle')}
          message={t('export.failedMessage')}
        />
      </Sheet>
    );
  }

  if (!result) {
    return (
      <Sheet title={title} dismissal="block">
        <ProgressCard label={t('export.inProgress')} progress={progress} />
      </Sheet>
    );
  }

  const shareFile = () => void result.file.shareFile().catch(showErrorToast);
  return (
    <Sheet title={title} footer={<Button icon="share-outline" label={t('export.share')} onPress={shareFile} />}>
      <Notice
        icon="checkmark-circle"
        color="success"
        title={t('export.readyTitle')}
        message={t('export.readyMessage', { count: result.articleCount })}
      />
      {result.exceedsImportLimit && (
        <Notice
          icon="warning"
          color="warning"
          title={t('export.tooLargeTitle')}
          message={t('export.tooLargeMessage')}
        />
      )}
      {result.omittedTextCount > 0 && (
        <Notice
          icon="cut"
          color="warning"
          title={t('export.omittedTitle')}
          message={t('export.omittedMessage', { count: result.omittedTextCount })}
        />
      )}
    </Sheet>
  );
}
