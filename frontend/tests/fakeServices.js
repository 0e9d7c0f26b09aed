import { createFakePushNotifier } from '../dev/fakePushNotifier';

function createMemoryFileStore() {
  const files = new Map();
  const readFile = async (name) => files.get(name) ?? null;
  return {
    readBytes: readFile,
    readText: readFile,
    write: async (name, content) => files.set(name, content),
    remove: async (name) => files.delete(name),
    listNames: async () => [...files.keys()],
  };
}

function createAsyncMock() {
  return jest.fn().mockResolvedValue(null);
}

export function createFakeServices() {
  return {
    apiUrl: 'http://api.test',
    browser: { openLink: createAsyncMock(), openCheckout: createAsyncMock() },
    fileStore: createMemoryFileStore(),
    imagePicker: { pickImage: createAsyncMock() },
    network: { subscribe: () => () => {} },
    pushNotifier: {
      ...createFakePushNotifier(),
      show: createAsyncMock(),
      schedule: createAsyncMock(),
      dismiss: createAsyncMock(),
    },
    screenProtection: { enable: createAsyncMock(), disable: createAsyncMock() },
    sharing: { shareText: createAsyncMock(), shareFile: createAsyncMock(), shareView: createAsyncMock() },
    tokenStorage: { load: createAsyncMock(), save: createAsyncMock(), clear: createAsyncMock() },
  };
}
