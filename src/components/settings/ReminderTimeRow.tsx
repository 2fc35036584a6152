import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDateLocale } from '../../hooks/useDateLocale';
import { useServices } from '../../hooks/useServices';
import { formatTimeOfDay } from '../../i18n/formatDates';
import { AppText } from '../ui/AppText';
import { DisclosureRow } from '../ui/DisclosureRow';
import { IconTile } from '../ui/IconTile';

export function ReminderTimeRow({ time, onChange }: { time: string; onChange: (time: string) => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { TimePicker, timePickerPresentation } = useServices().views;
  const locale = useDateLocale();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const formattedTime = formatTimeOfDay(time, locale);

  function openPicker() {
    if (timePickerPresentation === 'dialog') setIsDialogOpen(true);
    else navigation.navigate('PickReminderTime', { time });
  }

  function handleDialogChange(newTime: string) {
    setIsDialogOpen(false);
    onChange(newTime);
  }

  return (
    <>
      <DisclosureRow
        leading={<IconTile icon="time" />}
        title={t('settings.time')}
        label={`${t('settings.time')}, ${formattedTime}`}
        onPress={openPicker}
        trailing={
          <View className="rounded-full border border-border bg-surface-muted px-3 py-1.5">
            <AppText variant="chip">{formattedTime}</AppText>
          </View>
        }
      />
      {isDialogOpen && (
        <TimePicker time={time} locale={locale} onChange={handleDialogChange} onCancel={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}
