import { REQUEST_TIMEOUT_MS } from '@guzhi/contract/limits';
import axios from 'axios';

import config from '../config';
import i18n from '../locales/i18n';
import { convertAxiosError } from './ApiError';

/** The app's only HTTP client. It resolves to the response body and rejects with an ApiError. */
const client = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  headers: { 'X-App-Version': config.appVersion },
});

const errorListeners = new Set();

export const configureClient = ({ transport, token }) => {
  client.defaults.baseURL = transport.apiUrl;
  client.defaults.adapter = transport.axiosAdapter;
  client.defaults.headers.common.Authorization = token ? `Bearer ${token}` : undefined;
};

/** Calls `listener` with each ApiError of the current session. Returns the unsubscribe function. */
export const subscribeToApiErrors = (listener) => {
  errorListeners.add(listener);
  return () => errorListeners.delete(listener);
};

const hasCurrentToken = (requestConfig) =>
  requestConfig?.headers.Authorization === client.defaults.headers.common.Authorization;

client.interceptors.request.use((requestConfig) => {
  requestConfig.headers.set('Accept-Language', i18n.language);
  return requestConfig;
});

client.interceptors.response.use(
  (response) => response.data,
  (axiosError) => {
    const error = convertAxiosError(axiosError);
    // A late 401 for an earlier token must not end the session that replaced it.
    if (hasCurrentToken(axiosError.config)) errorListeners.forEach((listener) => listener(error));
    throw error;
  },
);

export default client;
