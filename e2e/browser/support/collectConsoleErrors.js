// Chromium logs every refused, aborted or offline API request, although the app handles them.
const HANDLED_API_FAILURE = /status of 4\d\d|ERR_FAILED/;
const OFFLINE_FAILURE = /ERR_INTERNET_DISCONNECTED/;
// A development bundle connects to Metro for reloads, and an exported one has no Metro.
const METRO_SOCKET_FAILURE = /^WebSocket connection to '[^']+\/(hot|message)' failed/;

/** Returns a list that receives the page's console errors and uncaught exceptions. */
export const collectConsoleErrors = (page) => {
  const errors = [];
  const apiRequestUrls = new Set();

  const isExpectedError = (text, url) =>
    (apiRequestUrls.has(url) && HANDLED_API_FAILURE.test(text)) ||
    OFFLINE_FAILURE.test(text) ||
    METRO_SOCKET_FAILURE.test(text);

  page.on('request', (request) => {
    if (request.resourceType() === 'xhr') apiRequestUrls.add(request.url());
  });
  page.on('pageerror', (error) => errors.push(error.stack));
  page.on('console', (message) => {
    const text = message.text();
    const { url } = message.location();
    if (message.type() === 'error' && !isExpectedError(text, url)) errors.push(`${text} (${url})`);
  });
  return errors;
};
