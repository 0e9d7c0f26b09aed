/** The part of expo-crypto that the app uses, on Node's AES-GCM. */
import { createDecipheriv, randomUUID } from 'node:crypto';

const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;

export { randomUUID };
export const AESEncryptionKey = { import: async (text, encoding) => Buffer.from(text, encoding) };
export const AESSealedData = { fromCombined: (bytes) => Buffer.from(bytes) };

export async function aesDecryptAsync(sealed, key) {
  const decipher = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, NONCE_LENGTH));
  decipher.setAuthTag(sealed.subarray(-TAG_LENGTH));
  const plaintext = [decipher.update(sealed.subarray(NONCE_LENGTH, -TAG_LENGTH)), decipher.final()];
  return Uint8Array.from(Buffer.concat(plaintext));
}
