import { getPendingReason } from './getPendingReason';

const ARTICLE = { summaryState: 'pending', failureReason: null, excerpt: null };
const DEVICE_STATE = { isOnline: true, isPaired: false, summarizerStatus: 'available' };

it.each([
  ['queued', {}, {}],
  ['offline', {}, { isOnline: false }],
  ['offline', { failureReason: 'timeout' }, { isOnline: false }],
  ['queued', { excerpt: 'Stored text.' }, { isOnline: false }],
  ['notFound', { failureReason: 'notFound' }, {}],
  ['notFound', { summaryState: 'failed', failureReason: 'notFound' }, { isOnline: false }],
  ['modelError', { summaryState: 'failed' }, {}],
  ['turnedOff', {}, { summarizerStatus: 'turnedOff' }],
  ['queued', {}, { summarizerStatus: 'unsupported', isPaired: true }],
])('returns %s for article %j and device state %j', (expected, article, deviceState) => {
  expect(getPendingReason({ ...ARTICLE, ...article }, { ...DEVICE_STATE, ...deviceState })).toBe(expected);
});
