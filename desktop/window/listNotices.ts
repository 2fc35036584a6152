import type { CompanionStatus } from '../companion/CompanionStatus';

export type NoticeName =
  | Exclude<CompanionStatus['modelStatus'], 'available'>
  | 'iCloudMissing'
  | 'syncedMissing'
  | 'cloudInaccessible'
  | 'actionFailed';

/** Lists what stops summaries. iCloud Drive matters unless every device uses the synced directory. */
export function listNotices({ modelStatus, cloudStatuses, devices }: CompanionStatus): NoticeName[] {
  if (modelStatus === 'unsupported') return [modelStatus];

  const needsICloud = cloudStatuses.synced === 'notSet' || devices.some((device) => device.cloudKind === 'iCloud');
  const iCloudStatus = needsICloud ? cloudStatuses.iCloud : 'notSet';
  const notices: NoticeName[] = modelStatus === 'available' ? [] : [modelStatus];
  if (iCloudStatus === 'missing') notices.push('iCloudMissing');
  if (cloudStatuses.synced === 'missing') notices.push('syncedMissing');
  if ([iCloudStatus, cloudStatuses.synced].includes('inaccessible')) notices.push('cloudInaccessible');
  return notices;
}
