import { CanceledError } from 'axios';

/** Wraps the fake server's transport so that each upload waits until the test completes it. */
export const createManualUploads = ({ transport }) => {
  const uploadRequests = [];

  const deferUpload = (config) =>
    new Promise((resolve, reject) => {
      config.signal.addEventListener('abort', () => reject(new CanceledError()));
      uploadRequests.push({
        signal: config.signal,
        timeout: config.timeout,
        reportProgress: (progress) => config.onUploadProgress({ progress }),
        complete: () => resolve(transport.axiosAdapter(config)),
      });
    });

  const axiosAdapter = (config) =>
    config.url === '/media' ? deferUpload(config) : transport.axiosAdapter(config);
  return { uploadRequests, transport: { ...transport, axiosAdapter } };
};
