import { truncateSummary } from './truncateSummary';

const LONG_SENTENCE = `Then ${'more '.repeat(45)}followed.`;

describe('truncateSummary', () => {
  it('keeps a summary of exactly 200 characters', () => {
    expect(truncateSummary('あ'.repeat(200))).toBe('あ'.repeat(200));
  });

  it('collapses whitespace', () => {
    expect(truncateSummary(' Tides rise.\n\nTides fall. ')).toBe('Tides rise. Tides fall.');
  });

  it.each([
    ['English', `Seed was sown. Scallops returned! ${LONG_SENTENCE}`, 'Seed was sown. Scallops returned!'],
    ['a quotation', `She said “it works.” ${LONG_SENTENCE}`, 'She said “it works.”'],
    ['a decimal', `Seed was sown. It grew 3.5 times ${LONG_SENTENCE}`, 'Seed was sown.'],
    ['abbreviations', `Seed was sown. Dr. Lee of the U.S. ${LONG_SENTENCE}`, 'Seed was sown.'],
    ['Japanese', `海草が戻った。${'長'.repeat(253)}`, '海草が戻った。'],
    ['Korean', `서점이 늘었다. ${'책'.repeat(251)}`, '서점이 늘었다.'],
  ])('cuts at the last sentence end that fits: %s', (_, text, expected) => {
    expect(truncateSummary(text)).toBe(expected);
  });

  it('cuts a single long sentence between words', () => {
    expect(truncateSummary('meadows '.repeat(40))).toBe(`${'meadows '.repeat(23)}meadows…`);
  });

  it('does not split a surrogate pair', () => {
    expect(truncateSummary('𠮷'.repeat(130))).toBe(`${'𠮷'.repeat(99)}…`);
  });
});
