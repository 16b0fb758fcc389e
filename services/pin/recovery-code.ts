import { getRandomBytes } from 'expo-crypto';

import { searchable } from '@/grammar/searchable';

/** Crockford's Base32, which leaves out the letters that handwriting confuses with digits. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export const RECOVERY_CODE_LENGTH = 12;

export function newRecoveryCode(): string {
  return Array.from(getRandomBytes(RECOVERY_CODE_LENGTH), (byte) => ALPHABET[byte % ALPHABET.length]).join('');
}

export function cleanRecoveryCode(typed: string): string {
  return searchable(typed)
    .replace(/[^a-z0-9]/g, '')
    .replace(/o/g, '0')
    .replace(/[il]/g, '1')
    .toUpperCase();
}

export function groupedRecoveryCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1-');
}
