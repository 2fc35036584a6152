import { useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';
import { useArticleCount } from '../../hooks/articleQueries';
import { useLibraryFilter } from '../../hooks/useLibraryFilter';
import { ALL_ARTICLES_FILTER } from '../../services/articles/listArticles';
import { updateLibraryFilter } from '../../store/libraryFilterStore';
import { MAX_LIST_WIDTH } from '../../theme/layout';
import { ArticleList } from '../articles/ArticleList';
import { EmptyLibrary } from '../library/EmptyLibrary';
import { LibraryFilters } from '../library/LibraryFilters';
import { NoMatches } from '../library/NoMatches';
import { SearchPill } from '../library/SearchPill';
import type { TabRouteProps } from '../navigation/routes';
import { ScreenShell } from '../ui/ScreenShell';

export function LibraryScreen({ navigation, route }: TabRouteProps<'Library'>) {
  const filter = useLibraryFilter();
  const isLibraryEmpty = useArticleCount(ALL_ARTICLES_FILTER) === 0;
  const searchInputRef = useRef<TextInput>(null);

  const shouldFocusSearch = route.params?.shouldFocusSearch;
  useEffect(() => {
    if (!shouldFocusSearch) return;
    // The tab's native view is attached one frame after this render.
    const frameId = requestAnimationFrame(() => {
      searchInputRef.current?.focus();
      navigation.setParams({ shouldFocusSearch: false });
    });
    return () => cancelAnimationFrame(frameId);
  }, [navigation, shouldFocusSearch]);

  return (
    <ScreenShell
      maxWidth={MAX_LIST_WIDTH}
      header={
        <SearchPill
          inputRef={searchInputRef}
          keyword={filter.keyword}
          onChange={(keyword) => updateLibraryFilter({ keyword })}
        />
      }
    >
      <ArticleList
        filter={filter}
        header={isLibraryEmpty ? null : <LibraryFilters filter={filter} />}
        emptyState={isLibraryEmpty ? <EmptyLibrary /> : <NoMatches />}
      />
    </ScreenShell>
  );
}
