import { MEMO_ARTICLE } from '../samples/articles/englishArticles';
import { createCannedSummary } from './createCannedSummary';

it.each([
  [['Food', 'Work'], 'Work'],
  [['料理', '仕事'], '仕事'],
  [['Food'], null],
])('selects from categoryNames %j the category %s', (categoryNames, categoryName) => {
  const summary = createCannedSummary(MEMO_ARTICLE.paragraphs.join('\n\n'), categoryNames);

  expect(summary).toMatchObject({ categoryName, tagNames: ['writing', 'meetings'] });
});

it('returns the opening sentences of a text that is not a sample', () => {
  const sentence = 'The mill ground flour again on Sunday for the first time in ninety years.';

  const summary = createCannedSummary([sentence, sentence, sentence].join('\n\n'), []);

  expect(summary.shortSummary).toBe(`${sentence} ${sentence}`);
});
