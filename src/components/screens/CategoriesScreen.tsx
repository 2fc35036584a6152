import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useCategories } from '../../hooks/categoryQueries';
import { useCategorySuggestions } from '../../hooks/useCategorySuggestions';
import { CategoryList } from '../categories/CategoryList';
import { SortOffer } from '../categories/SortOffer';
import { SuggestionChips } from '../categories/SuggestionChips';
import { AppText } from '../ui/AppText';
import { FloatingPill } from '../ui/FloatingPill';
import { Icon } from '../ui/Icon';
import { ScreenShell } from '../ui/ScreenShell';
import { Section } from '../ui/Section';
import { TitlePill } from '../ui/TitlePill';
import { Touchable } from '../ui/Touchable';

/** The width at which the title and the button's text both fit at the default text size. */
const MIN_WIDTH_FOR_BUTTON_TEXT = 320;

export function CategoriesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const categories = useCategories();
  const { suggestions } = useCategorySuggestions();
  const { width, fontScale } = useWindowDimensions();

  const header = (
    <>
      <TitlePill title={t('tabs.categories')} />
      <FloatingPill>
        <Touchable
          label={t('categories.new')}
          onPress={() => navigation.navigate('AddCategory', {})}
          className="h-11 justify-center px-3.5"
        >
          {width >= MIN_WIDTH_FOR_BUTTON_TEXT * fontScale ? (
            <AppText variant="chip" color="accent">
              {t('categories.new')}
            </AppText>
          ) : (
            <Icon name="add" size={22} color="accent" />
          )}
        </Touchable>
      </FloatingPill>
    </>
  );
  const listFooter = (
    <View className="gap-5 pt-5">
      <SortOffer />
      {suggestions.length > 0 && (
        <Section
          title={t('categories.suggested')}
          caption={categories?.length === 1 ? t('home.suggestionMessage') : undefined}
        >
          <SuggestionChips />
        </Section>
      )}
    </View>
  );

  return (
    <ScreenShell header={header}>
      {categories && <CategoryList storedCategories={categories} footer={listFooter} />}
    </ScreenShell>
  );
}
