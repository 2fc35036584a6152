import { View } from 'react-native';
import { TitlePill } from '../ui/TitlePill';
import { BackButton } from './BackButton';

export function StackHeader({ title }: { title: string }) {
  return (
    <View className="shrink flex-row gap-2">
      <BackButton />
      <TitlePill title={title} />
    </View>
  );
}
