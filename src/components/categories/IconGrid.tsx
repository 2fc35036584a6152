import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CATEGORY_ICONS } from '../../theme/categoryStyles';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { CategoryTile } from './CategoryTile';

interface IconGridProps {
  selectedIcon: string;
  color: string;
  onChange: (icon: string) => void;
}

export function IconGrid({ selectedIcon, color, onChange }: IconGridProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" className="flex-row flex-wrap">
      {CATEGORY_ICONS.map((icon) => (
        <Touchable
          key={icon}
          role="radio"
          label={t(`icons.${icon}`)}
          aria-checked={icon === selectedIcon}
          onPress={() => onChange(icon)}
          className="h-11 w-[16.66%] items-center justify-center"
        >
          {icon === selectedIcon ? (
            <CategoryTile category={{ icon, color }} size={42} />
          ) : (
            <Icon name={icon} size={22} />
          )}
        </Touchable>
      ))}
    </View>
  );
}
