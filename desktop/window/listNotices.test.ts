import type { CompanionStatus, DeviceStatus } from '../companion/CompanionStatus';
import { listNotices } from './listNotices';

const IPHONE: DeviceStatus = { deviceId: '1', name: 'iPhone', cloudKind: 'iCloud', pairedAt: 0, isUnpaired: false };
const STATUS: CompanionStatus = {
  desktopName: 'Studio Mac',
  pairingCodeExpiresAt: 0,
  modelStatus: 'available',
  cloudStatuses: { iCloud: 'available', synced: 'notSet' },
  syncedDirectory: null,
  devices: [],
  recentJobs: [],
  queuedJobCount: 0,
};

it.each<[Partial<CompanionStatus>, string[]]>([
  [{}, []],
  [
    { modelStatus: 'turnedOff', cloudStatuses: { iCloud: 'missing', synced: 'notSet' } },
    ['turnedOff', 'iCloudMissing'],
  ],
  [{ modelStatus: 'unsupported', cloudStatuses: { iCloud: 'missing', synced: 'notSet' } }, ['unsupported']],
  [{ cloudStatuses: { iCloud: 'missing', synced: 'available' } }, []],
  [{ cloudStatuses: { iCloud: 'missing', synced: 'available' }, devices: [IPHONE] }, ['iCloudMissing']],
  [{ cloudStatuses: { iCloud: 'available', synced: 'missing' } }, ['syncedMissing']],
  [{ cloudStatuses: { iCloud: 'inaccessible', synced: 'notSet' } }, ['cloudInaccessible']],
])('lists the notices for %j', (overrides, expectedNotices) => {
  expect(listNotices({ ...STATUS, ...overrides })).toEqual(expectedNotices);
});
