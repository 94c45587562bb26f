import { del, entries, set } from 'idb-keyval';

const objectUrls = new Map();

/** An object URL ends with its page, so this must finish before `getFileUri` is called. */
export const restoreDraftFiles = async () => {
  for (const [fileName, blob] of await entries()) {
    objectUrls.set(fileName, URL.createObjectURL(blob));
  }
};

export const draftFiles = {
  async copyFile({ uri }) {
    const fileName = crypto.randomUUID();
    const blob = await (await fetch(uri)).blob();
    await set(fileName, blob);
    objectUrls.set(fileName, URL.createObjectURL(blob));
    return fileName;
  },

  getFileUri: (fileName) => objectUrls.get(fileName),

  async deleteFile(fileName) {
    objectUrls.delete(fileName);
    await del(fileName);
  },

  listFileNames: async () => [...objectUrls.keys()],
};
