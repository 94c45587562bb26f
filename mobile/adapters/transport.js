import { io } from 'socket.io-client';

export const createTransport = ({ apiUrl }) => ({
  apiUrl,
  // XMLHttpRequest streams a `uri` part from disk and reports progress. Expo's fetch rejects it.
  axiosAdapter: 'xhr',
  socketAdapter: io,
  createFilePart: ({ uri, name, mimeType }) => ({ uri, name, type: mimeType }),
});
