import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useTags, useTagsByIds } from '../../hooks/tagQueries';
import { toggleFilterTag } from '../../store/libraryFilterStore';
import { ChipButton } from '../ui/ChipButton';
import { FilterRow } from './FilterRow';

const MOST_USED_TAG_COUNT = 10;

export function TagFilterRow({ selectedTagIds }: { selectedTagIds: string[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const selectedTags = useTagsByIds(selectedTagIds) ?? [];
  const mostUsedTags = useTags('', MOST_USED_TAG_COUNT) ?? [];
  const tags = [...selectedTags, ...mostUsedTags.filter((tag) => !selectedTags.some(({ id }) => id === tag.id))];

  if (tags.length === 0) return null;
  return (
    // Selected tags come first, and a new key scrolls the row back to them.
    <FilterRow key={selectedTagIds.join()}>
      <ChipButton
        text={t('tags.all')}
        icon="pricetags-outline"
        color="accent"
        onPress={() => navigation.navigate('PickTags')}
      />
      {tags.map((tag) => (
        <ChipButton
          key={tag.id}
          role="checkbox"
          prefix="#"
          text={tag.name}
          isSelected={selectedTagIds.includes(tag.id)}
          onPress={() => toggleFilterTag(tag.id)}
        />
      ))}
    </FilterRow>
  );
}
