/** The fake server's transport, except that a request for `path` never gets a response. */
export const createPendingTransport = ({ transport }, path) => ({
  ...transport,
  axiosAdapter: (config) =>
    config.url === path ? new Promise(() => {}) : transport.axiosAdapter(config),
});
