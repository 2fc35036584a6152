import { useTranslation } from 'react-i18next';
import { useArticleSorting } from '../../hooks/useArticleSorting';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';

export function SortOffer() {
  const { t } = useTranslation();
  const { canSort, sortableCount, sortRun, startSorting } = useArticleSorting();

  if (sortRun) {
    const { processedCount, totalCount, abortController } = sortRun;
    return (
      <Notice
        icon="sparkles"
        title={t('sorting.inProgress')}
        message={t('sorting.progress', { processedCount, totalCount })}
      >
        <ProgressBar progress={processedCount / Math.max(totalCount, 1)} label={t('sorting.inProgress')} />
        <Button variant="secondary" label={t('sorting.stop')} onPress={() => abortController.abort()} />
      </Notice>
    );
  }

  if (!canSort) return null;
  return (
    <Notice icon="sparkles" title={t('sorting.title', { count: sortableCount })} message={t('sorting.message')}>
      <Button variant="secondary" label={t('sorting.start')} onPress={() => void startSorting()} />
    </Notice>
  );
}
