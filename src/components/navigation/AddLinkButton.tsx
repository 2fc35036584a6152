import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../hooks/useTheme';
import { GradientRing } from '../ui/GradientRing';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export function AddLinkButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  return (
    <Touchable label={t('save.addLink')} onPress={() => navigation.navigate('AddLink')} className="p-0.5">
      <GradientRing size={44} fill={colors.fixedLight}>
        <Icon name="add" size={26} color="fixedDark" />
      </GradientRing>
    </Touchable>
  );
}
