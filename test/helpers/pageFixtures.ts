import { extractArticle } from '../../src/services/extraction/extractArticle';

export const PAGE_URL = 'https://journal.example/posts/1';

export const PARAGRAPHS = {
  en: [
    'The night train leaves the capital at ten and reaches the coast shortly after sunrise, stopping twice.',
    'Demand has doubled since the line reopened, and the operator has ordered eight more sleeping cars.',
  ],
  ja: [
    '夜行列車は午後十時に首都を出発し、途中で二度停車したあと、日の出の直後に海沿いの町へ到着する。',
    '運行の再開から利用者は二倍に増え、鉄道会社は寝台車をさらに八両発注した。',
  ],
  'zh-Hans': [
    '夜行列车晚上十点从首都出发，中途停靠两站，在日出之后不久抵达海边的小镇。',
    '线路恢复运营以来，乘客人数翻了一番，铁路公司又订购了八节卧铺车厢。',
  ],
  'zh-Hant': [
    '夜行列車晚上十點從首都出發，中途停靠兩站，在日出之後不久抵達海邊的小鎮。',
    '路線恢復營運以來，乘客人數增加一倍，鐵路公司又訂購了八節臥鋪車廂。',
  ],
  ko: [
    '야간 열차는 밤 열 시에 수도를 떠나 두 번 정차한 뒤 해가 뜬 직후 바닷가 마을에 도착한다.',
    '노선이 다시 열린 뒤 승객이 두 배로 늘어 철도 회사는 침대차 여덟 량을 더 주문했다.',
  ],
};

export function createParagraphs(paragraphs: string[]): string {
  return paragraphs.map((paragraph) => `<p>${paragraph}</p>`).join('');
}

export function createHtml(body: string, head = '<title>Night trains</title>'): string {
  return `<!doctype html><html><head>${head}</head><body>${body}</body></html>`;
}

export function extractHtml(html: string) {
  return extractArticle({ bytes: new TextEncoder().encode(html), contentType: 'text/html', url: PAGE_URL });
}

export const ARTICLE_HTML = createParagraphs(PARAGRAPHS.en);
export const ARTICLE_TEXT = PARAGRAPHS.en.join('\n\n');
