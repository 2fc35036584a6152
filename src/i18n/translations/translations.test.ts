import { en } from './en';
import { ja } from './ja';
import { ko } from './ko';
import { zhHans } from './zhHans';
import { zhHant } from './zhHant';

/** Replaces each message with its sorted placeholders, and omits the English singular forms. */
function extractPlaceholders(messages) {
  if (typeof messages === 'string') return (messages.match(/{{.+?}}/g) ?? []).sort();
  const entries = Object.entries(messages).filter(([key]) => !key.endsWith('_one'));
  return Object.fromEntries(entries.map(([key, value]) => [key, extractPlaceholders(value)]));
}

it.each(Object.entries({ ja, ko, zhHans, zhHant }))(
  '%s has the English keys and placeholders',
  (_language, messages) => {
    expect(extractPlaceholders(messages)).toEqual(extractPlaceholders(en));
  },
);
