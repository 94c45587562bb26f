import { REQUEST_TIMEOUT_MS } from '@guzhi/contract/limits';

import { ApiError } from './ApiError';
import client from './client';

// After the last byte, the server still resizes or remuxes the file.
const PROCESSING_TIMEOUT_MS = 60_000;

/**
 * Times out only after a period without progress, so a slow upload of any length completes.
 * `onProgress` receives the fraction sent, from 0 to 1.
 */
export const uploadMedia = async (filePart, { signal, onProgress }) => {
  if (signal.aborted) throw new ApiError({ code: 'cancelled' });

  const requestController = new AbortController();
  const abortRequest = () => requestController.abort();
  signal.addEventListener('abort', abortRequest);

  let idleTimer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  const handleProgress = ({ progress = 0 }) => {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(abortRequest, progress < 1 ? REQUEST_TIMEOUT_MS : PROCESSING_TIMEOUT_MS);
    onProgress(progress);
  };

  const formData = new FormData();
  formData.append('file', filePart);
  try {
    return await client.post('/media', formData, {
      timeout: 0,
      signal: requestController.signal,
      onUploadProgress: handleProgress,
    });
  } catch (error) {
    const isIdle = requestController.signal.aborted && !signal.aborted;
    throw isIdle ? new ApiError({ code: 'timeout' }) : error;
  } finally {
    clearTimeout(idleTimer);
    signal.removeEventListener('abort', abortRequest);
  }
};

export const copyMedia = (mediaId) => client.post(`/media/${mediaId}/copy`);
