import { useTranslation } from 'react-i18next';
import { getLanguage } from '../i18n/i18n';
import { SummarizerError } from '../services/summary/LocalSummarizer';
import { countSortableArticles, sortUncategorizedArticles } from '../services/summary/sortUncategorizedArticles';
import { setSortRun, useSortRunStore } from '../store/sortRunStore';
import { useCategories } from './categoryQueries';
import { getErrorMessage } from '../utils/ui/errorMessages';
import { showToast } from '../utils/ui/showToast';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useServices } from './useServices';
import { useSummarizerStatus } from './useSummarizerStatus';

export function useArticleSorting() {
  const { t } = useTranslation();
  const { database, summarizer } = useServices();
  const sortRun = useSortRunStore((state) => state.sortRun);
  const sortableCount = useDatabaseQuery(['sortableCount'], countSortableArticles) ?? 0;
  const hasUserCategories = useCategories()?.some((category) => !category.isSystem) ?? false;
  const isSummarizerAvailable = useSummarizerStatus() === 'available';

  async function startSorting() {
    if (useSortRunStore.getState().sortRun) return;
    const abortController = new AbortController();
    const onProgress = (processedCount: number, totalCount: number) =>
      setSortRun({ processedCount, totalCount, abortController });

    onProgress(0, sortableCount);
    try {
      const { signal } = abortController;
      const { movedCount } = await sortUncategorizedArticles({
        database,
        summarizer,
        language: getLanguage(),
        signal,
        onProgress,
      });
      if (movedCount > 0) showToast({ message: t('sorting.moved', { count: movedCount }) });
      else if (!signal.aborted) showToast({ message: t('sorting.noneMoved'), tone: 'info' });
    } catch (error) {
      showToast({
        message: error instanceof SummarizerError ? t('sorting.interrupted') : getErrorMessage(error),
        tone: 'error',
      });
    } finally {
      setSortRun(null);
    }
  }

  return {
    canSort: hasUserCategories && isSummarizerAvailable && sortableCount > 0,
    sortableCount,
    sortRun,
    startSorting,
  };
}
