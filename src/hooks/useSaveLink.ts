import { useTranslation } from 'react-i18next';
import { saveArticle } from '../services/articles/saveArticle';
import { playHaptic } from '../utils/ui/playHaptic';
import type { ToastContent } from '../utils/ui/showToast';
import { useServices } from './useServices';
import { useSubmission } from './useSubmission';

interface LinkInput {
  url: string;
  title: string | null;
  categoryId: string | null;
}

/** `onSaved` runs after the commit, with the confirmation to show. */
export function useSaveLink(onSaved: (confirmation: ToastContent) => void) {
  const { t } = useTranslation();
  const { database, pipeline } = useServices();

  return useSubmission(async (link: LinkInput) => {
    const { isDuplicate } = await saveArticle(database, link);
    playHaptic('success');
    onSaved(isDuplicate ? { message: t('save.alreadySaved'), tone: 'info' } : { message: t('save.saved') });
    void pipeline.processPendingArticles('change');
  });
}
