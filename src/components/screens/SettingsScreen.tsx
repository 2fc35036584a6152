import { useTranslation } from 'react-i18next';
import { DataSection } from '../settings/DataSection';
import { GeneralSection } from '../settings/GeneralSection';
import { ReminderSection } from '../settings/ReminderSection';
import { SummarizerSection } from '../settings/SummarizerSection';
import { ScreenScrollView } from '../ui/ScreenScrollView';
import { ScreenShell } from '../ui/ScreenShell';
import { TitlePill } from '../ui/TitlePill';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <ScreenShell header={<TitlePill title={t('tabs.settings')} />}>
      <ScreenScrollView>
        <ReminderSection />
        <SummarizerSection />
        <DataSection />
        <GeneralSection />
      </ScreenScrollView>
    </ScreenShell>
  );
}
