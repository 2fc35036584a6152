import { useTranslation } from 'react-i18next';
import { openSystemSettings } from '../../utils/ui/openSystemSettings';
import { useReminder } from '../../hooks/useReminder';
import { DisclosureRow } from '../ui/DisclosureRow';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { SwitchRow } from '../ui/SwitchRow';
import { ReminderTimeRow } from './ReminderTimeRow';

export function ReminderSection() {
  const { t } = useTranslation();
  const { isEnabled, isDenied, time, setEnabled, setTime } = useReminder();

  return (
    <Section
      title={t('settings.reminder')}
      caption={t(isDenied ? 'settings.notificationsDenied' : 'settings.reminderCaption')}
    >
      <RowGroup>
        <SwitchRow
          leading={<IconTile icon="notifications" />}
          title={t('settings.dailyReminder')}
          isOn={isEnabled}
          disabled={isDenied}
          onChange={(isOn) => void setEnabled(isOn)}
        />
        {isEnabled && time !== undefined && (
          <ReminderTimeRow time={time} onChange={(newTime) => void setTime(newTime)} />
        )}
        {isDenied && (
          <DisclosureRow
            leading={<IconTile icon="notifications-off" color="warning" />}
            title={t('common.openSystemSettings')}
            trailing={<Icon name="open-outline" size={18} />}
            onPress={openSystemSettings}
          />
        )}
      </RowGroup>
    </Section>
  );
}
