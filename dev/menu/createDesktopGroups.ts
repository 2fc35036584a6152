import type { DevTools } from '../DevTools';
import { createChoiceItems, type MenuGroup } from './MenuGroup';

const EXPIRED_CODE_FIELDS = { expiresAt: '2020-01-01T00:00:00.000Z' };
const SECOND_DESKTOP_FIELDS = { desktopId: 'c41d7e02b96a4f53980e5a7d1b3c6f28', desktopName: 'Office Mac mini' };

export function createDesktopGroups(devTools: DevTools): MenuGroup[] {
  const { views, desktopCloud, createPairingCode, simulateForeground } = devTools;
  const listQueuedJobs = () => desktopCloud.listJobs().filter((job) => job.status === 'queued');

  function failQueuedJobs(): void {
    for (const job of listQueuedJobs()) desktopCloud.writeResult(job.jobId, { status: 'error', error: 'modelError' });
  }

  /** Returning to the foreground makes the app read the change without waiting for its next poll. */
  function changeCloud(applyChange: () => void): void {
    applyChange();
    simulateForeground();
  }

  return [
    {
      title: 'Scan a pairing code',
      caption: 'Open the scanner first: Settings, Desktop summaries, Scan QR.',
      items: [
        { label: 'Valid', onPress: () => views.scanCode(createPairingCode()) },
        { label: 'Second desktop', onPress: () => views.scanCode(createPairingCode(SECOND_DESKTOP_FIELDS)) },
        { label: 'Expired', onPress: () => views.scanCode(createPairingCode(EXPIRED_CODE_FIELDS)) },
        { label: 'Invalid', onPress: () => views.scanCode('https://cafe.example/menu') },
      ],
    },
    {
      title: 'Desktop',
      caption: `Queued jobs: ${listQueuedJobs().length}`,
      items: [
        { label: 'Acknowledge pairing', onPress: () => changeCloud(desktopCloud.acknowledgeRegistrations) },
        { label: 'Write results', onPress: () => changeCloud(desktopCloud.completeQueuedJobs) },
        { label: 'Write errors', onPress: () => changeCloud(failQueuedJobs) },
      ],
    },
    {
      title: 'Cloud',
      items: createChoiceItems(
        { Available: 'available', Refusing: 'refusing', Hanging: 'hanging' },
        desktopCloud.getAvailability(),
        (availability) => changeCloud(() => desktopCloud.setAvailability(availability)),
      ),
    },
  ];
}
