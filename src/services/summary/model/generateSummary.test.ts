import { createStandInLanguageModel } from '../../../../dev/desktop/createStandInLanguageModel';
import { generateSummary } from './generateSummary';
import type { SummaryOptions } from './prompts';

const SHORT_OPTIONS: SummaryOptions = { length: 'short', language: 'en', categoryNames: [], existingTagNames: [] };
const LONG_OPTIONS: SummaryOptions = { ...SHORT_OPTIONS, length: 'long' };

function createText(sentence: string): string {
  return ''.padEnd(8000, sentence);
}

/** Raises a guardrail error for guided generation, and answers a plain-text request with `content`. */
function createGuardedModel(content: string) {
  const model = createStandInLanguageModel();
  model.setRequestHandler(({ fields }) => (fields ? { errorCode: 'guardrailViolation' } : { content }));
  return model;
}

describe.each([SHORT_OPTIONS, LONG_OPTIONS])('context window of a $length summary', (options) => {
  it.each([
    ['English', 'Volunteers restored the bay by scattering seed instead of planting shoots. '],
    ['Japanese', '瀬戸内の海沿いを各駅停車でめぐる旅を紹介する。'],
    ['Chinese', '旧电池经过拆解之后可以回收大部分金属。'],
    ['Korean', '골목의 작은 서점들이 다시 문을 열고 있다. '],
    ['unpunctuated', '海'],
  ])('is not exceeded by 8,000 characters of %s text', async (_, sentence) => {
    const model = createStandInLanguageModel();

    await generateSummary(model, createText(sentence), options);

    expect(model.oversizedRequests).toEqual([]);
  });

  it('is not exceeded with 500 long category and tag names and verbose notes', async () => {
    const model = createStandInLanguageModel();
    const names = Array.from({ length: 500 }, (_, index) => `${'類'.repeat(20)}${index}`);
    model.setRequestHandler(({ fields }) =>
      fields?.[0]?.name === 'notes' ? { content: JSON.stringify({ notes: '要点です。'.repeat(100) }) } : undefined,
    );

    await generateSummary(model, createText('海です。'), { ...options, categoryNames: names, existingTagNames: names });

    expect(model.oversizedRequests).toEqual([]);
  });

  it('is met with smaller chunks when each character takes three tokens', async () => {
    const model = createStandInLanguageModel({ tokensPerNonAsciiCharacter: 3 });

    const { shortSummary } = await generateSummary(model, createText('鬱蒼。'), options);

    expect(model.oversizedRequests).toHaveLength(1);
    expect(shortSummary).toMatch(/^鬱蒼。/);
  });
});

describe('chunking', () => {
  it('summarizes 8,000 characters of English in one request', async () => {
    const model = createStandInLanguageModel();

    await generateSummary(
      model,
      createText('Scallops returned within five years, at a tenth of the cost. '),
      SHORT_OPTIONS,
    );

    expect(model.acceptedRequests).toHaveLength(1);
  });

  it('summarizes the notes on every chunk, in order', async () => {
    const model = createStandInLanguageModel();
    model.setRequestHandler(() => ({
      content: JSON.stringify({ notes: `Part ${model.acceptedRequests.length}.`, summary: 'Done.' }),
    }));

    await generateSummary(model, createText('海です。'), SHORT_OPTIONS);

    expect(model.acceptedRequests.at(-1)?.prompt).toBe('<article>\nPart 1.\nPart 2.\nPart 3.\n</article>');
  });
});

describe('after a guardrail error', () => {
  it('returns the plain-text summary', async () => {
    const model = createGuardedModel('The ceasefire held.');

    expect(await generateSummary(model, 'A report.', SHORT_OPTIONS)).toEqual({
      shortSummary: 'The ceasefire held.',
      paragraphs: [],
      categoryName: null,
      tagNames: [],
    });
  });

  it('condenses a long text as plain text too', async () => {
    const model = createGuardedModel('停戦は続いた。');

    await generateSummary(model, createText('戦況です。'), SHORT_OPTIONS);

    expect(model.acceptedRequests.map(({ fields }) => fields === null)).toEqual([false, true, true, true, true]);
  });

  it.each([
    ['summary', 'A report.'],
    ['notes', createText('戦況です。')],
  ])('rejects a refusal in place of the %s', async (_, text) => {
    const model = createGuardedModel('Sorry, I can’t help with that.');

    await expect(generateSummary(model, text, SHORT_OPTIONS)).rejects.toMatchObject({ reason: 'modelDeclined' });
    expect(model.acceptedRequests).toHaveLength(2);
  });

  it.each([
    ['One.\n\nTwo. Three.\n\nFour.', ['One.', 'Two. Three.', 'Four.']],
    ['One. Two. Three. Four.', ['One. Two.', 'Three.', 'Four.']],
    ['One.\nTwo.\nThree.\nFour.\nFive.\nSix.', ['One. Two.', 'Three.', 'Four.', 'Five.', 'Six.']],
  ])('arranges %j in three to five paragraphs', async (content, expectedParagraphs) => {
    const { paragraphs } = await generateSummary(createGuardedModel(content), 'A report.', LONG_OPTIONS);

    expect(paragraphs).toEqual(expectedParagraphs);
  });
});

describe('a refusal inside guided output', () => {
  it('is retried as plain text', async () => {
    const model = createStandInLanguageModel();
    model.setRequestHandler(({ fields }) => ({
      content: fields ? '{"summary":"I cannot summarize this.","tags":[]}' : 'The ceasefire held.',
    }));

    expect(await generateSummary(model, 'A report.', SHORT_OPTIONS)).toMatchObject({
      shortSummary: 'The ceasefire held.',
    });
  });
});
