import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

export function ChipGroup({ children }: PropsWithChildren) {
  return <View className="-my-1 flex-row flex-wrap gap-x-2">{children}</View>;
}
