import '../support/removeNonHermesApis';
import fc from 'fast-check';
import { randomBytes } from 'node:crypto';
import {
  decryptCache,
  encryptCache,
} from '../../../src/services/data/cacheFormat';
import { useDataStore } from '../../../src/stores/dataStore';
import { buildPayment, buildUser } from '../support/records';

const ANDROID_ENTRY_LIMIT = 2_000_000;
const keys = {
  encryptionKey: new Uint8Array(32).fill(7),
  sessionId: 'session-1',
};

function buildContent(payments) {
  return {
    user: buildUser(),
    data: {
      ...useDataStore.getInitialState(),
      windows: { released: { payments, hasMore: false } },
    },
  };
}

function encryptPayments(payments) {
  return encryptCache(
    buildContent(payments),
    keys,
    (byteCount) => Uint8Array.from(randomBytes(byteCount)),
    200
  );
}

test('any text survives the round trip', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (beneficiaryName) => {
      const payments = [buildPayment({ beneficiaryName })];
      expect(decryptCache(encryptPayments(payments), keys)).toEqual(
        buildContent(payments)
      );
    }),
    { seed: 2041, numRuns: 50 }
  );
});

test('the stored text does not reveal a payee', () => {
  const [, ciphertext] = encryptPayments([buildPayment()]).split('.');
  expect(Buffer.from(ciphertext, 'base64').includes('Brisa')).toBe(false);
});

test.each([{ sessionId: 'session-2' }, { encryptionKey: new Uint8Array(32) }])(
  'other keys cannot open it (%#)',
  (otherKeys) => {
    expect(() =>
      decryptCache(encryptPayments([buildPayment()]), { ...keys, ...otherKeys })
    ).toThrow('invalid tag');
  }
);

test('an oversized window is cut to fit, and marked as having more', () => {
  const text = encryptPayments(
    Array(10_000).fill(buildPayment({ beneficiaryName: 'x'.repeat(10_000) }))
  );
  expect(text.length).toBeLessThan(ANDROID_ENTRY_LIMIT);
  expect(decryptCache(text, keys).data.windows.released.hasMore).toBe(true);
});
