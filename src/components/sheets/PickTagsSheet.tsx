import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTags } from '../../hooks/tagQueries';
import { useCloseRoute } from '../../hooks/useCloseRoute';
import { toggleFilterTag, useLibraryFilterStore } from '../../store/libraryFilterStore';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { OptionRow } from '../ui/OptionRow';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';

const MAX_LISTED_TAG_COUNT = 50;

export function PickTagsSheet() {
  const { t } = useTranslation();
  const closeRoute = useCloseRoute();
  const [keyword, setKeyword] = useState('');
  const tags = useTags(keyword, MAX_LISTED_TAG_COUNT);
  const selectedTagIds = useLibraryFilterStore((state) => state.filter.tagIds);

  return (
    <Sheet title={t('tags.all')} footer={<Button label={t('common.done')} onPress={closeRoute} />}>
      <TextField
        label={t('tags.search')}
        placeholder={t('tags.search')}
        icon="search-outline"
        value={keyword}
        onChangeText={setKeyword}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
      />
      {tags && tags.length > 0 && (
        <RowGroup>
          {tags.map((tag) => (
            <OptionRow
              key={tag.id}
              role="checkbox"
              title={tag.name}
              value={t('common.articleCount', { count: tag.articleCount })}
              isSelected={selectedTagIds.includes(tag.id)}
              onPress={() => toggleFilterTag(tag.id)}
            />
          ))}
        </RowGroup>
      )}
      {(tags?.length === 0 || tags?.length === MAX_LISTED_TAG_COUNT) && (
        <AppText variant="body" color="textMuted" className="py-2 text-center">
          {t(tags.length === 0 ? 'tags.noMatches' : 'tags.searchForMore')}
        </AppText>
      )}
    </Sheet>
  );
}
