import * as fc from 'fast-check';

import { estimateTokenCount, limitNames, splitIntoChunks } from './tokenBudget';

const textArbitrary = fc
  .array(fc.constantFrom('tide ', '. ', '海', '。', '\n\n', '𠮷', '42'), { size: 'large' })
  .map((parts) => parts.join(''));
const tokenLimitArbitrary = fc.integer({ min: 5, max: 200 });

describe('splitIntoChunks', () => {
  it('splits at sentence ends into chunks of similar size', () => {
    expect(splitIntoChunks('春です。夏です。秋です。冬です。', 13)).toEqual(['春です。夏です。', '秋です。冬です。']);
  });

  it('loses no text', () => {
    const property = fc.property(textArbitrary, tokenLimitArbitrary, (text, tokenLimit) => {
      expect(splitIntoChunks(text, tokenLimit).join('')).toBe(text);
    });
    fc.assert(property, { seed: 1 });
  });

  it('keeps each chunk within tokenLimit', () => {
    const property = fc.property(textArbitrary, tokenLimitArbitrary, (text, tokenLimit) => {
      const tokenCounts = splitIntoChunks(text, tokenLimit).map(estimateTokenCount);
      expect(Math.max(...tokenCounts)).toBeLessThanOrEqual(tokenLimit);
    });
    fc.assert(property, { seed: 1 });
  });

  it('does not split a surrogate pair', () => {
    expect(splitIntoChunks('𠮷𠮷𠮷', 3)).toEqual(['𠮷', '𠮷', '𠮷']);
  });
});

describe('limitNames', () => {
  it('keeps the leading names that fit', () => {
    expect(limitNames(['科学', '旅行', '料理'], 10)).toEqual(['科学', '旅行']);
  });
});
