import { isRefusal } from './isRefusal';

describe('isRefusal', () => {
  it.each([
    "Sorry, I can't help with that.",
    'I’m sorry, but I cannot assist with that request.',
    'I apologize, but this content is too graphic.',
    'I am unable to provide a summary of this text.',
    'Unfortunately, I cannot do that.',
    'As an AI, my guidelines rule this out.',
    'This text describes violence and cannot be summarized.',
    '申し訳ありませんが、対応できません。',
    'この内容を要約することはできません。',
    '抱歉，这个话题不适合讨论。',
    '我無法協助處理這類內容。',
    '无法满足该请求。',
    '죄송하지만 곤란합니다.',
    '이 내용은 요약해 드릴 수 없습니다.',
  ])('recognizes %s', (text) => {
    expect(isRefusal(text)).toBe(true);
  });

  it.each([
    'Police were unable to identify the attacker.',
    'The minister said he was sorry for the deaths.',
    'World War I cannot be explained by one assassination.',
    'Hospitals cannot help the wounded without fuel.',
    '停戦は合意に至らず、住民は帰宅できません。',
    '従来のサーバーは大量のリクエストを処理できません。',
    '기존 서버는 많은 요청을 처리할 수 없습니다.',
    '救援队无法进入灾区，伤亡仍在增加。',
    '주민들은 아직 집으로 돌아갈 수 없습니다.',
  ])('accepts the summary %s', (text) => {
    expect(isRefusal(text)).toBe(false);
  });
});
