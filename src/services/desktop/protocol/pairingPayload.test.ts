import { parsePairingPayload } from './pairingPayload';

const PAYLOAD = {
  v: 1,
  desktopId: 'desktop-1',
  desktopName: 'Studio Mac',
  secret: 'ab'.repeat(32),
  expiresAt: '2027-01-09T10:10:00Z',
};
const EXPIRY_TIME = Date.parse(PAYLOAD.expiresAt);

describe('parsePairingPayload', () => {
  it('accepts a payload before expiresAt', () => {
    expect(parsePairingPayload(JSON.stringify(PAYLOAD), EXPIRY_TIME - 1)).toEqual({
      status: 'valid',
      payload: PAYLOAD,
    });
  });

  it('reports expired at expiresAt', () => {
    expect(parsePairingPayload(JSON.stringify(PAYLOAD), EXPIRY_TIME)).toEqual({ status: 'expired' });
  });

  it.each(['', 'https://example.com', 'null', '{}'])('reports invalid for the text %j', (text) => {
    expect(parsePairingPayload(text, 0)).toEqual({ status: 'invalid' });
  });

  it.each([{ v: 2 }, { desktopName: ' ' }, { secret: 'ab' }, { secret: 'zz'.repeat(32) }, { expiresAt: 'soon' }])(
    'reports invalid for %j',
    (overrides) => {
      expect(parsePairingPayload(JSON.stringify({ ...PAYLOAD, ...overrides }), 0)).toEqual({ status: 'invalid' });
    },
  );
});
