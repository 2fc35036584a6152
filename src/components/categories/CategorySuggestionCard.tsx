import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCategories } from '../../hooks/categoryQueries';
import { useSettings } from '../../hooks/useSettings';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { SortOffer } from './SortOffer';
import { SuggestionChips } from './SuggestionChips';

const MAX_SUGGESTION_COUNT = 5;

/** Appears while the user has no categories, and then stays until the user leaves Home, so that several can be added. */
export function CategorySuggestionCard() {
  const { t } = useTranslation();
  const { settings, changeSettings } = useSettings();
  const hasNoCategories = useCategories()?.every((category) => category.isSystem) ?? false;
  const isFocused = useIsFocused();

  const [wasVisible, setWasVisible] = useState(false);
  const isVisible = hasNoCategories || (wasVisible && isFocused);
  if (isVisible !== wasVisible) setWasVisible(isVisible);

  if (!isVisible || !settings || settings.categorySuggestionDismissed) return null;
  return (
    <View className="mb-3 gap-3">
      <Card isHighlighted className="gap-3 p-4">
        <View className="gap-1 pr-8">
          <AppText variant="cardTitle">{t('home.suggestionTitle')}</AppText>
          <AppText variant="body" color="textSecondary">
            {t('home.suggestionMessage')}
          </AppText>
        </View>
        <SuggestionChips maxCount={MAX_SUGGESTION_COUNT} />
        <View className="absolute right-1 top-1">
          <IconButton
            icon="close"
            color="textMuted"
            label={t('home.dismissSuggestion')}
            onPress={() => void changeSettings({ categorySuggestionDismissed: true })}
          />
        </View>
      </Card>
      <SortOffer />
    </View>
  );
}
