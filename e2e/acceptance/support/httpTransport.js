import { openAsBlob } from 'node:fs';
import { fileURLToPath } from 'node:url';

// The app resolves axios to its React Native build, which has no adapter for Node's sockets.
import nodeAxios from 'axios/dist/node/axios.cjs';
import { io } from 'socket.io-client';

import { getApiUrl } from '../../support/backend.js';

export const httpTransport = {
  apiUrl: getApiUrl(),
  axiosAdapter: (config) => nodeAxios.getAdapter('http')({ ...config, proxy: false }),
  socketAdapter: io,
  createFilePart: async ({ uri, name, mimeType }) =>
    new File([await openAsBlob(fileURLToPath(uri))], name, { type: mimeType }),
};
