import type { Messages } from './en';

export const ko: Messages = {
  cancel: '취소',
  save: '저장',
  privacy: '글은 암호화되어 내 클라우드로만 오가며, 외부 AI 서비스로 전송되지 않습니다.',

  'stopped.title': 'Moonmark가 실행 중이 아닙니다',
  'stopped.body': '다시 시작하면 새 창이 열립니다. 글은 그때까지 대기합니다.',

  'pairing.title': '기기 페어링',
  'pairing.codeLabel': '페어링 QR 코드',
  'pairing.countdown': '{time} 후 만료',
  'pairing.renew': '새 코드',
  'pairing.expired.title': '코드가 만료되었습니다',
  'pairing.expired.body': '코드는 10분 동안 기기 한 대에만 사용할 수 있습니다.',
  'pairing.step.open': '휴대폰이나 태블릿에서 Moonmark를 엽니다.',
  'pairing.step.navigate': '설정 → 데이터 및 연결 → 데스크톱 요약으로 이동합니다.',
  'pairing.step.scan': 'QR 스캔을 누르고 카메라로 이 코드를 비춥니다.',

  'status.title': '이 컴퓨터',
  'status.available': '사용 가능',
  'status.notReady': '준비 중',
  'status.turnedOff': '꺼짐',
  'status.unsupported': '지원 안 됨',
  'status.setupRequired': '설정 필요',
  'status.missing': '찾을 수 없음',
  'status.inaccessible': '접근 불가',

  'model.title': '온디바이스 AI',
  'model.detail': 'Apple Intelligence가 요약을 만듭니다',

  'iCloud.title': 'iCloud Drive',
  'iCloud.detail': 'iPhone 및 iPad용',

  'synced.title': '동기화 폴더',
  'synced.detail': 'Android 휴대폰 및 태블릿용',
  'synced.choose': '폴더 설정',
  'synced.change': '변경',
  'synced.description': 'Android 기기와 동기화되는 폴더를 입력하고, 페어링할 때 기기에서도 같은 폴더를 선택하세요.',
  'synced.label': '폴더 경로',
  'synced.hint':
    'Finder에서 폴더를 선택하고 Option-Command-C를 누르면 경로가 복사됩니다. 사용하지 않으려면 비워 두세요.',
  'synced.error.notAbsolute': '/ 또는 ~로 시작하는 전체 경로를 입력하세요.',
  'synced.error.missing': '이 경로에 폴더가 없습니다. 확인 후 다시 시도하세요.',
  'synced.error.inaccessible': '이 폴더를 읽고 쓸 수 없습니다. 다른 폴더를 선택하세요.',
  'synced.error.containsSecrets': '이 폴더에는 동기화하면 안 되는 페어링 키가 있습니다. 다른 폴더를 선택하세요.',
  'synced.error.failed': '폴더를 저장하지 못했습니다. 다시 시도하세요.',

  'devices.title': '페어링된 기기',
  'devices.empty.title': '아직 기기가 없습니다',
  'devices.empty.body': '휴대폰이나 태블릿마다 코드를 스캔하세요. 표시되기까지 잠시 걸릴 수 있습니다.',
  'devices.pairedOn': '{date}에 페어링',
  'devices.unpaired': '페어링이 해제되었습니다. 제거하거나 새 코드를 스캔하세요.',
  'devices.remove': '제거',
  'devices.removeLabel': '{name} 제거',
  'devices.confirm.title': '‘{name}’ 기기를 제거할까요?',
  'devices.confirm.body':
    '이 Mac이 더 이상 이 기기의 요약을 만들지 않습니다. 기기에 있는 글과 요약은 그대로 유지됩니다.',

  'jobs.title': '최근 요약',
  'jobs.queuedCount': '{count}개 남음',
  'jobs.empty': '기기에서 보낸 글이 여기에 표시됩니다.',
  'jobs.state.queued': '대기 중',
  'jobs.state.summarizing': '요약 중',
  'jobs.state.done': '완료',
  'jobs.state.modelDeclined': 'AI가 거절함',
  'jobs.state.unsupportedLanguage': '지원하지 않는 언어',
  'jobs.state.modelError': '실패',

  'notice.unsupported.title': '이 컴퓨터에서는 요약을 만들 수 없습니다',
  'notice.unsupported.body': 'Apple Silicon Mac과 macOS 26 및 Xcode 26 이상이 필요합니다. 받은 글은 계속 대기합니다.',
  'notice.turnedOff.title': 'Apple Intelligence가 꺼져 있습니다',
  'notice.turnedOff.body': '시스템 설정 → Apple Intelligence 및 Siri에서 켜세요. 글은 그때까지 대기합니다.',
  'notice.notReady.title': 'Apple Intelligence를 준비하고 있습니다',
  'notice.notReady.body': '다운로드하는 동안 Mac을 인터넷에 연결해 두세요. 요약은 자동으로 시작됩니다.',
  'notice.setupRequired.title': 'Apple Intelligence를 시작할 수 없습니다',
  'notice.setupRequired.body':
    'Xcode 26 이상을 설치해 한 번 연 다음 Moonmark를 다시 시작하세요. 글은 그때까지 대기합니다.',
  'notice.iCloudMissing.title': '이 Mac에 아직 Moonmark iCloud 폴더가 없습니다',
  'notice.iCloudMissing.body':
    'iPhone이나 iPad를 페어링하면 생깁니다. 두 기기에서 같은 Apple 계정을 사용하고 iCloud Drive를 켜세요. Android는 동기화 폴더를 설정하세요.',
  'notice.syncedMissing.title': '동기화 폴더를 찾을 수 없습니다',
  'notice.syncedMissing.body': '동기화 앱이 실행 중인지 확인하세요. 폴더를 옮겼다면 아래에서 변경하세요.',
  'notice.cloudInaccessible.title': '클라우드 폴더를 열 수 없습니다',
  'notice.cloudInaccessible.body': '시스템 설정 → 개인정보 보호 및 보안 → 파일 및 폴더에서 터미널의 접근을 허용하세요.',
  'notice.actionFailed.title': '변경 사항을 저장하지 못했습니다',
  'notice.actionFailed.body': 'Mac의 저장 공간을 확인한 다음 다시 시도하세요.',
};
