import { en as phone } from '../../../src/i18n/translations/en';

export const en = {
  cancel: 'Cancel',
  save: 'Save',
  privacy: 'Articles travel encrypted through your own cloud and are never sent to an outside AI service.',

  'stopped.title': 'Moonmark isn’t running',
  'stopped.body': 'Start it again and a new window will open. Your articles will wait until then.',

  'pairing.title': 'Pair a device',
  'pairing.codeLabel': 'Pairing QR code',
  'pairing.countdown': 'Expires in {time}',
  'pairing.renew': 'New code',
  'pairing.expired.title': 'This code has expired',
  'pairing.expired.body': 'Each code lasts 10 minutes and pairs one device.',
  'pairing.step.open': 'Open Moonmark on your phone or tablet.',
  'pairing.step.navigate': `Go to ${phone.tabs.settings} → ${phone.settings.dataAndLinking} → ${phone.pairing.title}.`,
  'pairing.step.scan': `Tap ${phone.pairing.scan} and point the camera at this code.`,

  'status.title': 'This computer',
  'status.available': 'Available',
  'status.notReady': 'Getting ready',
  'status.turnedOff': 'Turned off',
  'status.unsupported': 'Unsupported',
  'status.setupRequired': 'Needs setup',
  'status.missing': 'Not found',
  'status.inaccessible': 'No access',

  'model.title': 'On-device AI',
  'model.detail': 'Apple Intelligence writes the summaries',

  'iCloud.title': 'iCloud Drive',
  'iCloud.detail': 'For iPhone and iPad',

  'synced.title': 'Synced folder',
  'synced.detail': 'For Android phones and tablets',
  'synced.choose': 'Set folder',
  'synced.change': 'Change',
  'synced.description':
    'Enter a folder that stays in sync with your Android device, and pick the same folder there when you pair.',
  'synced.label': 'Folder path',
  'synced.hint':
    'To copy the path, select the folder in Finder and press Option-Command-C. Leave this empty to use no folder.',
  'synced.error.notAbsolute': 'Enter the full path, starting with / or ~.',
  'synced.error.missing': 'There is no folder at this path. Check it and try again.',
  'synced.error.inaccessible': 'Moonmark can’t read and write in this folder. Choose another one.',
  'synced.error.containsSecrets':
    'This folder holds Moonmark’s pairing keys, which must not be synced. Choose another one.',
  'synced.error.failed': 'The folder couldn’t be saved. Try again.',

  'devices.title': 'Paired devices',
  'devices.empty.title': 'No devices yet',
  'devices.empty.body': 'Scan the code with each phone or tablet. It can take a minute to appear here.',
  'devices.pairedOn': 'Paired {date}',
  'devices.unpaired': 'No longer paired. Remove it, or scan a new code.',
  'devices.remove': 'Remove',
  'devices.removeLabel': 'Remove {name}',
  'devices.confirm.title': 'Remove “{name}”?',
  'devices.confirm.body':
    'This Mac will stop summarizing for it. The articles and summaries on the device stay as they are.',

  'jobs.title': 'Recent summaries',
  'jobs.queuedCount': '{count} to go',
  'jobs.empty': 'Articles from your devices will appear here.',
  'jobs.state.queued': 'Waiting',
  'jobs.state.summarizing': 'Summarizing',
  'jobs.state.done': 'Done',
  'jobs.state.modelDeclined': 'The AI declined',
  'jobs.state.unsupportedLanguage': 'Language not supported',
  'jobs.state.modelError': 'Failed',

  'notice.unsupported.title': 'This computer can’t make summaries',
  'notice.unsupported.body':
    'Moonmark needs a Mac with Apple silicon, with macOS 26 and Xcode 26 or later. Articles sent here will keep waiting.',
  'notice.turnedOff.title': 'Apple Intelligence is turned off',
  'notice.turnedOff.body':
    'Turn it on in System Settings → Apple Intelligence & Siri. Your articles will wait until then.',
  'notice.notReady.title': 'Apple Intelligence is getting ready',
  'notice.notReady.body': 'Keep this Mac online while it downloads. Summaries will start on their own.',
  'notice.setupRequired.title': 'Moonmark can’t start Apple Intelligence',
  'notice.setupRequired.body':
    'Install Xcode 26 or later, open it once, then start Moonmark again. Your articles will wait until then.',
  'notice.iCloudMissing.title': 'Moonmark’s iCloud folder isn’t on this Mac yet',
  'notice.iCloudMissing.body':
    'It appears after you pair an iPhone or iPad. Use the same Apple Account on both, with iCloud Drive on. For Android, set a synced folder instead.',
  'notice.syncedMissing.title': 'The synced folder can’t be found',
  'notice.syncedMissing.body': 'Check that your sync app is running. If the folder has moved, change it below.',
  'notice.cloudInaccessible.title': 'Moonmark can’t open your cloud folder',
  'notice.cloudInaccessible.body':
    'Give your terminal app access in System Settings → Privacy & Security → Files & Folders.',
  'notice.actionFailed.title': 'That change wasn’t saved',
  'notice.actionFailed.body': 'Check that this Mac has free storage, then try again.',
};

export type MessageKey = keyof typeof en;
export type Messages = Record<MessageKey, string>;
