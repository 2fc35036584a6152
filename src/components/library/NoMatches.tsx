import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ALL_ARTICLES_FILTER } from '../../services/articles/listArticles';
import { updateLibraryFilter } from '../../store/libraryFilterStore';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export function NoMatches() {
  const { t } = useTranslation();
  return (
    // Not centred vertically, so that it stays above the keyboard during a search.
    <View className="pt-2">
      <EmptyState icon="search" title={t('library.noMatchesTitle')} message={t('library.noMatchesMessage')}>
        <Button
          variant="secondary"
          label={t('library.clearFilters')}
          onPress={() => updateLibraryFilter(ALL_ARTICLES_FILTER)}
        />
      </EmptyState>
    </View>
  );
}
