import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCloseRoute } from '../../hooks/useCloseRoute';
import { useDateLocale } from '../../hooks/useDateLocale';
import { useServices } from '../../hooks/useServices';
import { useSubmission } from '../../hooks/useSubmission';
import { updateSettings } from '../../services/settings/settings';
import type { StackRouteProps } from '../navigation/routes';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

export function PickReminderTimeSheet({ route }: StackRouteProps<'PickReminderTime'>) {
  const { t } = useTranslation();
  const closeRoute = useCloseRoute();
  const { database, views } = useServices();
  const locale = useDateLocale();
  const [time, setTime] = useState(route.params.time);
  const { submitForm, isSubmitting, errorMessage } = useSubmission(async (reminderTime: string) => {
    await updateSettings(database, { reminderTime });
    closeRoute();
  });

  return (
    <Sheet
      title={t('settings.reminderTime')}
      errorMessage={errorMessage}
      footer={<Button label={t('common.save')} isBusy={isSubmitting} onPress={() => submitForm(time)} />}
    >
      <views.TimePicker time={time} locale={locale} onChange={setTime} onCancel={closeRoute} />
    </Sheet>
  );
}
