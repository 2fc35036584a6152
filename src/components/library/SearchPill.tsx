import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { MAX_PILL_FONT_SCALE } from '../../theme/layout';
import { AppTextInput } from '../ui/AppTextInput';
import { FloatingPill } from '../ui/FloatingPill';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';

interface SearchPillProps {
  inputRef: Ref<TextInput>;
  keyword: string;
  onChange: (keyword: string) => void;
}

export function SearchPill({ inputRef, keyword, onChange }: SearchPillProps) {
  const { t } = useTranslation();
  return (
    <FloatingPill className="flex-1">
      <View className="pl-3.5 pr-2.5">
        <Icon name="search-outline" size={20} />
      </View>
      <AppTextInput
        ref={inputRef}
        role="searchbox"
        label={t('library.search')}
        placeholder={t('library.searchPlaceholder')}
        value={keyword}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={MAX_PILL_FONT_SCALE}
        className="h-11"
      />
      {keyword !== '' && (
        <IconButton
          icon="close-circle"
          color="textMuted"
          label={t('library.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </FloatingPill>
  );
}
