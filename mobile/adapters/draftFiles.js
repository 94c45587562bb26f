import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

// Not in the cache directory, which the system may clear.
const getDraftDirectory = () => new Directory(Paths.document, 'drafts');

const getDraftFile = (fileName) => new File(getDraftDirectory(), fileName);

/** Identifies files by name, because iOS moves the app's container at every update. */
export const draftFiles = {
  async copyFile({ uri }) {
    const source = new File(uri);
    const fileName = `${randomUUID()}${source.extension}`;
    getDraftDirectory().create({ idempotent: true });
    await source.copy(getDraftFile(fileName));
    return fileName;
  },

  getFileUri: (fileName) => getDraftFile(fileName).uri,

  async deleteFile(fileName) {
    const file = getDraftFile(fileName);
    if (file.exists) file.delete();
  },

  async listFileNames() {
    const directory = getDraftDirectory();
    return directory.exists ? directory.list().map((file) => file.name) : [];
  },
};
