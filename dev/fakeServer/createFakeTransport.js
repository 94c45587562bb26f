import { AxiosError } from 'axios';

const API_URL = 'https://api.guzhi.test';

const readRequest = ({ method, url, params = {}, data, headers }) => ({
  method: method.toUpperCase(),
  path: url,
  // A query string has only text values, and axios leaves out the null and undefined ones.
  query: Object.fromEntries(
    Object.entries(params)
      .filter(([, value]) => value !== undefined && value !== null)
      .map(([name, value]) => [name, String(value)]),
  ),
  body: typeof data === 'string' ? JSON.parse(data) : data,
  headers: Object.fromEntries([...headers].map(([name, value]) => [name.toLowerCase(), value])),
});

/**
 * Returns the app's `transport` adapter. `handleRequest` resolves to `{status, headers, data}`, or
 * to `{axiosErrorCode}` for a request that gets no response.
 */
export const createFakeTransport = (handleRequest) => ({
  apiUrl: API_URL,
  createFilePart: ({ name, mimeType }) => new File([], name, { type: mimeType }),
  axiosAdapter: async (config) => {
    const { axiosErrorCode, ...response } = await handleRequest(readRequest(config));
    if (axiosErrorCode) throw new AxiosError('no response', axiosErrorCode, config);
    if (config.validateStatus(response.status)) return { ...response, config };
    throw new AxiosError('error status', AxiosError.ERR_BAD_RESPONSE, config, null, response);
  },
});
