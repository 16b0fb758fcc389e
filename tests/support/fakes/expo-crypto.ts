import { createHash, randomBytes, randomUUID as uuid } from 'node:crypto';

export const CryptoDigestAlgorithm = { SHA256: 'SHA-256' };

export async function digestStringAsync(algorithm: string, data: string) {
  return createHash(algorithm.replace('-', '')).update(data).digest('hex');
}

export function getRandomBytes(count: number) {
  return Uint8Array.from(randomBytes(count));
}

export function randomUUID() {
  return uuid();
}
