import { useTranslation } from 'react-i18next';
import { useCategorySuggestions } from '../../hooks/useCategorySuggestions';
import { ChipButton } from '../ui/ChipButton';
import { ChipGroup } from '../ui/ChipGroup';

export function SuggestionChips({ maxCount }: { maxCount?: number }) {
  const { t } = useTranslation();
  const { suggestions, addSuggestion } = useCategorySuggestions();
  return (
    <ChipGroup>
      {suggestions.slice(0, maxCount).map((suggestion) => (
        <ChipButton
          key={suggestion.name}
          text={suggestion.name}
          label={t('categories.addSuggestion', { name: suggestion.name })}
          icon="add"
          onPress={() => addSuggestion(suggestion)}
        />
      ))}
    </ChipGroup>
  );
}
