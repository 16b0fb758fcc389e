import { CryptoDigestAlgorithm, digestStringAsync, getRandomBytes } from 'expo-crypto';

const SALT_BYTES = 16;

function digest(salt: string, secret: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, salt + secret);
}

/** `<salt>:<SHA-256 of salt and secret>`, both in hex. */
export async function saltedHash(secret: string): Promise<string> {
  const salt = Array.from(getRandomBytes(SALT_BYTES), (byte) => byte.toString(16).padStart(2, '0')).join('');
  return `${salt}:${await digest(salt, secret)}`;
}

export async function matchesHash(secret: string, stored: string): Promise<boolean> {
  const [salt, hash] = stored.split(':');
  return (await digest(salt, secret)) === hash;
}
