import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useArticleCount } from '../../hooks/articleQueries';
import { ALL_ARTICLES_FILTER, UNREAD_FILTER } from '../../services/articles/listArticles';
import { updateLibraryFilter } from '../../store/libraryFilterStore';
import { MAX_LIST_WIDTH } from '../../theme/layout';
import { ArticleList } from '../articles/ArticleList';
import { CategorySuggestionCard } from '../categories/CategorySuggestionCard';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { FloatingPill } from '../ui/FloatingPill';
import { IconButton } from '../ui/IconButton';
import { ScreenShell } from '../ui/ScreenShell';
import { TitlePill } from '../ui/TitlePill';

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useArticleCount(UNREAD_FILTER) ?? 0;
  const hasArticles = unreadCount > 0;

  function openSearch() {
    updateLibraryFilter(ALL_ARTICLES_FILTER);
    navigation.navigate('Tabs', { screen: 'Library', params: { shouldFocusSearch: true } });
  }

  const header = (
    <>
      <TitlePill
        title={t('home.title')}
        detail={hasArticles ? t('common.number', { value: unreadCount }) : undefined}
      />
      {hasArticles && (
        <FloatingPill>
          <IconButton icon="search-outline" label={t('library.search')} onPress={openSearch} />
        </FloatingPill>
      )}
    </>
  );
  const emptyState = (
    <EmptyState icon="moon" title={t('home.emptyTitle')} message={t('home.emptyMessage')}>
      <Button icon="add" label={t('save.addLink')} onPress={() => navigation.navigate('AddLink')} />
    </EmptyState>
  );

  return (
    <ScreenShell header={header} maxWidth={MAX_LIST_WIDTH}>
      <ArticleList
        filter={UNREAD_FILTER}
        header={hasArticles ? <CategorySuggestionCard /> : null}
        emptyState={emptyState}
      />
    </ScreenShell>
  );
}
