import type { Messages } from './en';
import { MESSAGES } from './messages';

function listPlaceholders(messages: Messages): Record<string, string[]> {
  return Object.fromEntries(
    Object.entries(messages).map(([key, message]) => [key, (message.match(/\{\w+\}/g) ?? []).sort()]),
  );
}

describe.each(['ja', 'zh-Hans', 'zh-Hant', 'ko'] as const)('%s messages', (language) => {
  it('has the English keys', () => {
    expect(Object.keys(MESSAGES[language]).sort()).toEqual(Object.keys(MESSAGES.en).sort());
  });

  it('has the English placeholders in every message', () => {
    expect(listPlaceholders(MESSAGES[language])).toEqual(listPlaceholders(MESSAGES.en));
  });

  it('has no empty message', () => {
    expect(Object.values(MESSAGES[language])).not.toContain('');
  });
});
