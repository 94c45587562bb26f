import { Platform, Share } from 'react-native';

export const shareSheet = {
  async shareLink({ title, url }) {
    // Android ignores `url`. On iOS, a URL with no message is shared as a link card.
    const content = Platform.OS === 'ios' ? { url } : { title, message: `${title}\n${url}` };
    await Share.share(content, { subject: title });
  },
};
