import { API_URL_KEY } from '../storageKeys.js';

export const transport = {
  apiUrl: localStorage.getItem(API_URL_KEY) ?? process.env.EXPO_PUBLIC_API_URL,
  axiosAdapter: 'xhr',

  async createFilePart({ uri, name, mimeType }) {
    const response = await fetch(uri);
    return new File([await response.blob()], name, { type: mimeType });
  },
};
