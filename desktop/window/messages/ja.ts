import { ja as phone } from '../../../src/i18n/translations/ja';
import type { Messages } from './en';

export const ja: Messages = {
  cancel: 'キャンセル',
  save: '保存',
  privacy: '記事は暗号化されてご自身のクラウドを経由します。外部のAIサービスには送信されません。',

  'stopped.title': 'Moonmarkは終了しています',
  'stopped.body': 'もう一度起動すると新しいウインドウが開きます。記事はそれまで待機します。',

  'pairing.title': 'デバイスをペアリング',
  'pairing.codeLabel': 'ペアリング用QRコード',
  'pairing.countdown': '有効期限まで {time}',
  'pairing.renew': '新しいコード',
  'pairing.expired.title': 'コードの期限が切れました',
  'pairing.expired.body': 'コードは10分間、1台に限り有効です。',
  'pairing.step.open': 'スマートフォンやタブレットでMoonmarkを開きます。',
  'pairing.step.navigate': `「${phone.tabs.settings}」→「${phone.settings.dataAndLinking}」→「${phone.pairing.title}」を開きます。`,
  'pairing.step.scan': `「${phone.pairing.scan}」をタップしてこのコードを読み取ります。`,

  'status.title': 'このコンピュータ',
  'status.available': '利用可能',
  'status.notReady': '準備中',
  'status.turnedOff': 'オフ',
  'status.unsupported': '非対応',
  'status.setupRequired': '設定が必要',
  'status.missing': '見つかりません',
  'status.inaccessible': 'アクセス不可',

  'model.title': 'オンデバイスAI',
  'model.detail': 'Apple Intelligenceが要約を作成します',

  'iCloud.title': 'iCloud Drive',
  'iCloud.detail': 'iPhone・iPad用',

  'synced.title': '同期フォルダ',
  'synced.detail': 'Androidのスマートフォン・タブレット用',
  'synced.choose': 'フォルダを設定',
  'synced.change': '変更',
  'synced.description':
    'Androidデバイスと同期しているフォルダを入力してください。ペアリングの際は、デバイスでも同じフォルダを選びます。',
  'synced.label': 'フォルダのパス',
  'synced.hint': 'Finderでフォルダを選び、Option＋Command＋Cを押すとパスをコピーできます。使わない場合は空欄にします。',
  'synced.error.notAbsolute': '「/」または「~」で始まる完全なパスを入力してください。',
  'synced.error.missing': 'このパスにフォルダがありません。パスを確認してください。',
  'synced.error.inaccessible': 'このフォルダは読み書きできません。別のフォルダを選んでください。',
  'synced.error.containsSecrets':
    'このフォルダには、同期してはいけないペアリングの鍵が含まれています。別のフォルダを選んでください。',
  'synced.error.failed': 'フォルダを保存できませんでした。もう一度お試しください。',

  'devices.title': 'ペアリング済みのデバイス',
  'devices.empty.title': 'デバイスはまだありません',
  'devices.empty.body': 'デバイスごとにコードを読み取ってください。表示まで少し時間がかかることがあります。',
  'devices.pairedOn': '{date}にペアリング',
  'devices.unpaired': 'ペアリングが解除されています。削除するか、新しいコードを読み取ってください。',
  'devices.remove': '削除',
  'devices.removeLabel': '{name}を削除',
  'devices.confirm.title': '「{name}」を削除しますか？',
  'devices.confirm.body': 'このMacはこのデバイスの要約を作成しなくなります。デバイス内の記事と要約はそのまま残ります。',

  'jobs.title': '最近の要約',
  'jobs.queuedCount': '残り{count}件',
  'jobs.empty': 'デバイスから届いた記事がここに表示されます。',
  'jobs.state.queued': '待機中',
  'jobs.state.summarizing': '要約中',
  'jobs.state.done': '完了',
  'jobs.state.modelDeclined': 'AIが要約を控えました',
  'jobs.state.unsupportedLanguage': '非対応の言語',
  'jobs.state.modelError': '失敗',

  'notice.unsupported.title': 'このコンピュータでは要約を作成できません',
  'notice.unsupported.body':
    'Appleシリコン搭載のMacと、macOS 26・Xcode 26以降が必要です。届いた記事は待機したままになります。',
  'notice.turnedOff.title': 'Apple Intelligenceがオフになっています',
  'notice.turnedOff.body':
    '「システム設定」→「Apple IntelligenceとSiri」でオンにしてください。記事はそれまで待機します。',
  'notice.notReady.title': 'Apple Intelligenceを準備しています',
  'notice.notReady.body': 'ダウンロードが終わるまでMacをオンラインにしておいてください。要約は自動で始まります。',
  'notice.setupRequired.title': 'Apple Intelligenceを起動できません',
  'notice.setupRequired.body':
    'Xcode 26以降をインストールして一度開き、Moonmarkを起動し直してください。記事はそれまで待機します。',
  'notice.iCloudMissing.title': 'MoonmarkのiCloudフォルダがまだこのMacにありません',
  'notice.iCloudMissing.body':
    'iPhoneやiPadをペアリングすると作成されます。両方で同じApple Accountを使い、iCloud Driveをオンにしてください。Androidの場合は同期フォルダを設定します。',
  'notice.syncedMissing.title': '同期フォルダが見つかりません',
  'notice.syncedMissing.body':
    '同期アプリが動いているか確認してください。フォルダを移動した場合は、下で変更してください。',
  'notice.cloudInaccessible.title': 'クラウドのフォルダを開けません',
  'notice.cloudInaccessible.body':
    '「システム設定」→「プライバシーとセキュリティ」→「ファイルとフォルダ」で、ターミナルにアクセスを許可してください。',
  'notice.actionFailed.title': '変更を保存できませんでした',
  'notice.actionFailed.body': 'Macの空き容量を確認して、もう一度お試しください。',
};
