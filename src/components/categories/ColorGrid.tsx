import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CATEGORY_COLOR_NAMES, CATEGORY_COLORS } from '../../theme/categoryStyles';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export function ColorGrid({ color, onChange }: { color: string; onChange: (color: string) => void }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" className="flex-row flex-wrap">
      {CATEGORY_COLOR_NAMES.map((colorName) => {
        const { stored } = CATEGORY_COLORS[colorName];
        const isSelected = stored === color;
        return (
          <Touchable
            key={colorName}
            role="radio"
            label={t(`colors.${colorName}`)}
            aria-checked={isSelected}
            onPress={() => onChange(stored)}
            className="w-[16.66%] items-center py-0.5"
          >
            <View
              className="rounded-full border-2 p-[3px]"
              style={{ borderColor: isSelected ? stored : 'transparent' }}
            >
              <View className="h-8 w-8 items-center justify-center rounded-full" style={{ backgroundColor: stored }}>
                {isSelected && <Icon name="checkmark" size={20} color="textOnFill" />}
              </View>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
