import { randomInt } from 'node:crypto';

// No vowels, so no code spells a word, and none of 0, 1, 2, 5, 8, B, L, S and Z, which are misread.
const ALPHABET = '34679CDFGHJKMNPQRTVWXY';
const CODE_LENGTH = 4;

export function createPickupCode(): string {
  return Array.from({ length: CODE_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
}
