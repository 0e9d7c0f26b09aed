/** Stores and decrypts downloaded papers. A paper is never written to disk decrypted. */

import { aesDecryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import { gunzipSync, strFromU8 } from 'fflate';

const FILE_NAME_PATTERN = /^paper-([0-9]+)-/;

export function getPaperFileName(test) {
  return `paper-${Date.parse(test.endAt)}-${test.id}.bin`;
}

export async function decryptPaper(bytes, decryptionKey) {
  const key = await AESEncryptionKey.import(decryptionKey, 'base64');
  const compressed = await aesDecryptAsync(AESSealedData.fromCombined(bytes), key);
  // The JSON is ASCII, so the Latin-1 decoder applies. It copies in chunks instead of decoding each byte.
  return JSON.parse(strFromU8(gunzipSync(compressed), true));
}

export async function removeEndedPapers(fileStore, nowMs) {
  const names = await fileStore.listNames();
  const endedNames = names.filter((name) => Number(name.match(FILE_NAME_PATTERN)?.[1]) < nowMs);
  await Promise.all(endedNames.map((name) => fileStore.remove(name)));
}
