import { createFakeServices } from '../tests/fakeServices';
import { createPersistOptions } from './queryClient';

it.each([
  ['the signed-in account', 'user-1', ['query-cache.json']],
  ['no other account', 'previous-user', []],
])('saves the query cache of %s', async (_description, userId, expectedNames) => {
  const { fileStore } = createFakeServices();

  await createPersistOptions(fileStore, userId).persister.persistClient({ clientState: {} });

  expect(await fileStore.listNames()).toEqual(expectedNames);
});
