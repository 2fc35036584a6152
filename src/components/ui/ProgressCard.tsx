import { View } from 'react-native';
import { AppText } from './AppText';
import { Card } from './Card';
import { ProgressBar } from './ProgressBar';
import { Spinner } from './Spinner';

export function ProgressCard({ label, progress }: { label: string; progress: number }) {
  return (
    <Card className="gap-4 p-5">
      <View className="flex-row items-center gap-3">
        <Spinner size={26} />
        <AppText variant="row" className="flex-1">
          {label}
        </AppText>
      </View>
      <ProgressBar progress={progress} label={label} />
    </Card>
  );
}
