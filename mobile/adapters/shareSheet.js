import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

export const shareSheet = {
  async shareLink({ title, url }) {
    // Android ignores `url`. On iOS, a URL with no message is shared as a link card.
    const content = Platform.OS === 'ios' ? { url } : { title, message: `${title}\n${url}` };
    await Share.share(content, { subject: title });
  },

  async shareFile({ fileName, mimeType, text }) {
    // The file stays in the cache, because on Android the receiver may read it after this resolves.
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
};
