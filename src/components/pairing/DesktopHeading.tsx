import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { GradientRing } from '../ui/GradientRing';
import { Icon } from '../ui/Icon';

export function DesktopHeading({ title, message }: { title: string; message: string }) {
  const { colors } = useTheme();
  return (
    <View className="items-center gap-1.5 px-2 pt-2">
      <GradientRing size={76} fill={colors.surfaceElevated}>
        <Icon name="desktop" size={32} color="accent" />
      </GradientRing>
      <AppText variant="headline" role="heading" className="mt-2.5 text-center" numberOfLines={3}>
        {title}
      </AppText>
      <AppText variant="body" color="textSecondary" className="max-w-[420px] text-center">
        {message}
      </AppText>
    </View>
  );
}
