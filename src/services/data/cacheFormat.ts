import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { base64, utf8 } from '@scure/base';
import type { User } from '../../../domain';
import type { DataState } from '../../stores/dataStore';

export interface CacheContent {
  user: User;
  data: DataState;
}

export interface CacheKeys {
  encryptionKey: Uint8Array;
  /** Authenticated with the content, so that no other session can open it. */
  sessionId: string;
}

export const CACHE_KEY_BYTE_COUNT = 32;
/** In base64 this stays under Android's limit of 2 MB for an entry. */
export const MAX_CACHE_BYTE_COUNT = 1_000_000;

const FORMAT_VERSION = 1;

/** A screen's query result is kept whole or not at all, so it gets more room. */
const QUERY_LENGTH_FACTOR = 10;

/** Accounts stay whole, because a total over some of them would be wrong. */
function truncateLists(data: DataState, maxLength: number): DataState {
  return {
    ...data,
    repliedPayments: {},
    windows: Object.fromEntries(
      Object.entries(data.windows).map(([status, { payments, hasMore }]) => [
        status,
        {
          payments: payments.slice(0, maxLength),
          hasMore: hasMore || payments.length > maxLength,
        },
      ])
    ),
    queryResults: Object.fromEntries(
      Object.entries(data.queryResults).filter(
        ([, result]) =>
          !Array.isArray(result) ||
          result.length <= maxLength * QUERY_LENGTH_FACTOR
      )
    ),
  };
}

function serializeContent(
  { user, data }: CacheContent,
  maxLength: number
): Uint8Array {
  const bytes = utf8.decode(
    JSON.stringify({ user, data: truncateLists(data, maxLength) })
  );
  if (bytes.length <= MAX_CACHE_BYTE_COUNT) {
    return bytes;
  }
  if (maxLength === 0) {
    throw new Error(
      `Cache exceeds MAX_CACHE_BYTE_COUNT: byteCount=${bytes.length}`
    );
  }
  return serializeContent({ user, data }, Math.floor(maxLength / 2));
}

function getAssociatedData({ sessionId }: CacheKeys): Uint8Array {
  return utf8.decode(`${FORMAT_VERSION}:${sessionId}`);
}

export function encryptCache(
  content: CacheContent,
  keys: CacheKeys,
  getRandomBytes: (byteCount: number) => Uint8Array,
  maxListLength: number
): string {
  const nonce = getRandomBytes(xchacha20poly1305.nonceLength);
  const cipher = xchacha20poly1305(
    keys.encryptionKey,
    nonce,
    getAssociatedData(keys)
  );
  return [nonce, cipher.encrypt(serializeContent(content, maxListLength))]
    .map((bytes) => base64.encode(bytes))
    .join('.');
}

/** Throws if the text is damaged, or is from another session or format version. */
export function decryptCache(text: string, keys: CacheKeys): CacheContent {
  const [nonce = '', ciphertext = ''] = text.split('.');
  const cipher = xchacha20poly1305(
    keys.encryptionKey,
    base64.decode(nonce),
    getAssociatedData(keys)
  );
  return JSON.parse(utf8.encode(cipher.decrypt(base64.decode(ciphertext))));
}
