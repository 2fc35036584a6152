import { useTranslation } from 'react-i18next';
import { useArticle, useArticleText } from '../../hooks/articleQueries';
import { ArticleHeading } from '../articles/ArticleHeading';
import type { StackRouteProps } from '../navigation/routes';
import { StackHeader } from '../navigation/StackHeader';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';
import { ScreenScrollView } from '../ui/ScreenScrollView';
import { ScreenShell } from '../ui/ScreenShell';

export function SavedTextScreen({ route }: StackRouteProps<'SavedText'>) {
  const { t } = useTranslation();
  const article = useArticle(route.params.articleId);
  const savedText = useArticleText(route.params.articleId);

  return (
    <ScreenShell header={<StackHeader title={t('savedText.title')} />}>
      <ScreenScrollView>
        {article && <ArticleHeading article={article} />}
        {savedText?.isTruncated && (
          <Notice icon="cut" title={t('savedText.truncatedTitle')} message={t('savedText.truncatedMessage')} />
        )}
        {savedText?.text.split('\n\n').map((paragraph, index) => (
          <AppText key={index} variant="prose" className="px-1" selectable>
            {paragraph}
          </AppText>
        ))}
      </ScreenScrollView>
    </ScreenShell>
  );
}
