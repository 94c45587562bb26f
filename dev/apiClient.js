import { findSignInCode } from './smtpCatcher.js';

const encodeBody = (body) =>
  body === undefined || body instanceof FormData
    ? { body }
    : { body: JSON.stringify(body), contentHeaders: { 'content-type': 'application/json' } };

const readBody = (response) =>
  response.headers.get('content-type')?.includes('json') ? response.json() : response.text();

/** An HTTP client whose methods resolve to `{status, headers, body}` for every status. */
export const createApiClient = (baseUrl, token) => {
  const authorizationHeaders = token && { authorization: `Bearer ${token}` };

  const sendRequest = async (method, path, requestBody, headers) => {
    const { body, contentHeaders } = encodeBody(requestBody);
    const response = await fetch(`${baseUrl}${path}`, {
      method,
      body,
      headers: { ...authorizationHeaders, ...contentHeaders, ...headers },
    });
    return { status: response.status, headers: response.headers, body: await readBody(response) };
  };

  return {
    sendRequest,
    get: (path, headers) => sendRequest('GET', path, undefined, headers),
    post: (path, body, headers) => sendRequest('POST', path, body, headers),
    put: (path, body, headers) => sendRequest('PUT', path, body, headers),
    patch: (path, body, headers) => sendRequest('PATCH', path, body, headers),
    delete: (path, headers) => sendRequest('DELETE', path, undefined, headers),
  };
};

/** Resolves to the body of a 2xx response, and rejects on any other status. */
export const requireSuccess = async (responsePromise) => {
  const { status, body } = await responsePromise;
  if (status >= 300)
    throw new Error(`expected a 2xx status, got ${status}: ${JSON.stringify(body)}`);
  return body;
};

/** Signs in as the app does, reading the code from an SMTP catcher's `mails`. */
export const signInByEmail = async ({ baseUrl, mails, email, language }) => {
  const client = createApiClient(baseUrl);
  await requireSuccess(client.post('/auth/code', { email, language }));
  return requireSuccess(client.post('/auth/email', { email, code: findSignInCode(mails, email) }));
};
