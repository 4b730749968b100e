import { base32crockford } from '@scure/base';
import { createHash, randomBytes } from 'node:crypto';

/** 32 hex characters: unguessable, and within ISO 20022's 35-character identifiers. */
export function generateId(): string {
  return randomBytes(16).toString('hex');
}

/** A code that people read aloud or type, with 5 bits a character. */
export function generateCode(characterCount: number): string {
  return base32crockford
    .encode(randomBytes(characterCount))
    .slice(0, characterCount);
}

export function hashValues(...values: string[]): string {
  return createHash('sha256').update(JSON.stringify(values)).digest('hex');
}
