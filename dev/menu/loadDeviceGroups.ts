import type { DevTools } from '../DevTools';
import type { StandInPermission } from '../standIns/createStandInPermission';
import { createChoiceItems, type MenuGroup } from './MenuGroup';

async function loadPermissionGroup(
  title: string,
  permission: StandInPermission,
  onChange: () => void,
): Promise<MenuGroup> {
  const status = await permission.getStatus();
  const promptOutcome = permission.getPromptResult() ? 'promptGrants' : 'promptDenies';
  const items = createChoiceItems<'promptGrants' | 'promptDenies' | 'granted' | 'denied'>(
    { 'Allow when asked': 'promptGrants', 'Deny when asked': 'promptDenies', Granted: 'granted', Denied: 'denied' },
    status === 'undetermined' ? promptOutcome : status,
    (choice) => {
      permission.setStatus(choice === 'granted' || choice === 'denied' ? choice : 'undetermined');
      permission.setPromptResult(choice !== 'promptDenies');
      onChange();
    },
  );
  return { title, items };
}

async function loadSummarizerGroups({ summarizer, simulateForeground }: DevTools): Promise<MenuGroup[]> {
  const statusItems = createChoiceItems(
    { Available: 'available', Downloading: 'notReady', 'Turned off': 'turnedOff', Unsupported: 'unsupported' },
    await summarizer.getStatus(),
    (status) => {
      summarizer.setStatus(status);
      simulateForeground();
    },
  );
  const resultItems = createChoiceItems(
    {
      Summary: null,
      Error: 'modelError',
      Declined: 'modelDeclined',
      'Rate limited': 'rateLimited',
      'Unsupported language': 'unsupportedLanguage',
    },
    summarizer.getErrorReason(),
    summarizer.setErrorReason,
  );
  return [
    { title: 'AI status', items: statusItems },
    { title: 'AI result', items: resultItems },
  ];
}

/** A change that a user makes in the system settings is followed by a return to the foreground. */
export async function loadDeviceGroups(devTools: DevTools): Promise<MenuGroup[]> {
  const { network, device, notifications, cameraPermission, simulateForeground } = devTools;
  const reminder = notifications.getScheduledReminder();

  return [
    {
      title: 'Network',
      items: createChoiceItems({ Online: true, Offline: false }, await network.isOnline(), network.setOnline),
    },
    ...(await loadSummarizerGroups(devTools)),
    {
      title: 'System language',
      items: createChoiceItems(
        { English: 'en-US', 日本語: 'ja-JP', 简体中文: 'zh-CN', 繁體中文: 'zh-TW', 한국어: 'ko-KR' },
        device.getLanguageTags()[0] ?? '',
        (languageTag) => device.setLanguageTags([languageTag]),
      ),
    },
    await loadPermissionGroup('Notification permission', notifications.permission, simulateForeground),
    await loadPermissionGroup('Camera permission', cameraPermission, simulateForeground),
    {
      title: 'System events',
      caption: reminder
        ? `Reminder at ${reminder.hour}:${String(reminder.minute).padStart(2, '0')}: ${reminder.body}`
        : 'No reminder is scheduled.',
      items: [
        { label: 'Return to foreground', onPress: simulateForeground },
        { label: 'Tap the reminder', onPress: notifications.tapReminder },
      ],
    },
  ];
}
