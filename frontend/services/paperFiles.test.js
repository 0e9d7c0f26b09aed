import * as Crypto from 'expo-crypto';

import { createFakeServices } from '../tests/fakeServices';
import {
  buildLiveTest,
  buildPaper,
  buildStartedAttempt,
  encryptPaper,
  END_AT,
} from '../tests/liveTestBuilders';
import { decryptPaper, getPaperFileName, removeEndedPapers } from './paperFiles';

jest.mock('expo-crypto', () => {
  const fakeCrypto = require('../tests/fakeExpoCrypto');
  return { ...fakeCrypto, aesDecryptAsync: jest.fn(fakeCrypto.aesDecryptAsync) };
});

const PAPER = buildPaper(180);

function decryptSamplePaper() {
  return decryptPaper(new Uint8Array(encryptPaper(PAPER)), buildStartedAttempt().decryptionKey);
}

it('opens a paper without inflating its questions, and reads one on demand', async () => {
  const paper = await decryptSamplePaper();

  expect(paper.questions[179]).toEqual({ id: 'q180', subject: 'Chemistry', type: 'numeric' });
  expect(paper.readContent('q180')).toEqual(PAPER.questions[179].content);
});

// On Android expo-crypto returns a buffer of Cipher.getOutputSize(), which may exceed the plaintext.
it('opens a paper whose plaintext is followed by zeros', async () => {
  const decrypt = Crypto.aesDecryptAsync.getMockImplementation();
  Crypto.aesDecryptAsync.mockImplementationOnce(async (sealedData, key) =>
    Uint8Array.from([...(await decrypt(sealedData, key)), ...new Uint8Array(32)]),
  );

  expect((await decryptSamplePaper()).readContent('q1')).toEqual(PAPER.questions[0].content);
});

it('removes only the papers that have ended', async () => {
  const { fileStore } = createFakeServices();
  const keptNames = ['query-cache.json', getPaperFileName(buildLiveTest({ endAt: '2027-02-01T00:00:00Z' }))];
  for (const name of [getPaperFileName(buildLiveTest()), ...keptNames]) await fileStore.write(name, '');

  await removeEndedPapers(fileStore, Date.parse(END_AT) + 1);

  expect(await fileStore.listNames()).toEqual(keptNames);
});
