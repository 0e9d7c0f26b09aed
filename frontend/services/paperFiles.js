/** Stores and decrypts downloaded papers. A paper is never written to disk decrypted. */

import { aesDecryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import { strFromU8, unzipSync } from 'fflate';

const FILE_NAME_PATTERN = /^paper-([0-9]+)-/;

export function getPaperFileName(test) {
  return `paper-${Date.parse(test.endAt)}-${test.id}.bin`;
}

function readEntry(archive, name) {
  const fileName = `${name}.json`;
  const bytes = unzipSync(archive, { filter: (file) => file.name === fileName })[fileName];
  // The JSON is ASCII, so the Latin-1 decoder applies. It copies in chunks instead of decoding each byte.
  return JSON.parse(strFromU8(bytes, true));
}

/**
 * Returns the paper's manifest, and `readContent(questionId)`. Inflating runs on the JavaScript thread
 * without a JIT compiler, so a question is inflated only when it is opened.
 */
export async function decryptPaper(bytes, decryptionKey) {
  const key = await AESEncryptionKey.import(decryptionKey, 'base64');
  const archive = await aesDecryptAsync(AESSealedData.fromCombined(bytes), key);
  return { ...readEntry(archive, 'manifest'), readContent: (questionId) => readEntry(archive, questionId) };
}

export async function removeEndedPapers(fileStore, nowMs) {
  const names = await fileStore.listNames();
  const endedNames = names.filter((name) => Number(name.match(FILE_NAME_PATTERN)?.[1]) < nowMs);
  await Promise.all(endedNames.map((name) => fileStore.remove(name)));
}
