import { createTransport } from '@guzhi/mobile/adapters/transport';

import { API_URL_KEY } from '../storageKeys.js';

const apiUrl = localStorage.getItem(API_URL_KEY) ?? process.env.EXPO_PUBLIC_API_URL;

export const transport = {
  ...createTransport({ apiUrl }),

  async createFilePart({ uri, name, mimeType }) {
    const response = await fetch(uri);
    return new File([await response.blob()], name, { type: mimeType });
  },
};
