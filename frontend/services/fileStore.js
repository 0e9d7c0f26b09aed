import { File, Paths } from 'expo-file-system';

function getFile(name) {
  return new File(Paths.document, name);
}

/** Private files, for data that can exceed the 2 MB that Android allows an AsyncStorage value. */
export const fileStore = {
  async readBytes(name) {
    const file = getFile(name);
    return file.exists ? file.bytes() : null;
  },

  async readText(name) {
    const file = getFile(name);
    return file.exists ? file.text() : null;
  },

  /** `content` is a string or a Uint8Array. The move keeps a killed app from leaving half a file. */
  async write(name, content) {
    const temporaryFile = getFile(`${name}.partial`);
    temporaryFile.write(content);
    temporaryFile.moveSync(getFile(name), { overwrite: true });
  },

  async remove(name) {
    const file = getFile(name);
    if (file.exists) file.delete();
  },

  listNames: async () => Paths.document.list().map((entry) => entry.name),
};
