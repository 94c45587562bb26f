import { AxiosError } from 'axios';

import { createFakeSocket } from './createFakeSocket.js';
import { createFakeTransport } from './createFakeTransport.js';
import { buildUser, TORONTO, VANCOUVER } from './factories.js';
import { FakeApiError } from './FakeApiError.js';
import { createId, createRecordStore } from './records.js';
import routes from './routes/index.js';
import { matchRequest, runRoute } from './routing.js';

const TIMEOUT_RESULT = { axiosErrorCode: AxiosError.ECONNABORTED };
const NETWORK_ERROR_RESULT = { axiosErrorCode: AxiosError.ERR_NETWORK };

/** `endpoint` is a method and a path, such as `PATCH /posts/:id`. */
const matchesEndpoint = (endpoint, request) => {
  const [method, path] = endpoint.split(' ');
  return matchRequest({ method, path }, request) !== null;
};

/** An in-memory API with one account. It stores and returns records, and has no business rules. */
export const createFakeServer = ({ user, records } = {}) => {
  const socket = createFakeSocket();
  const pendingFailures = [];
  const responsesByIdempotencyKey = new Map();

  const takeFailure = (request) => {
    const index = pendingFailures.findIndex(({ endpoint }) => matchesEndpoint(endpoint, request));
    return index === -1 ? null : pendingFailures.splice(index, 1)[0].failure;
  };

  const routeRequest = async (request) => {
    const route = routes.find((candidate) => matchRequest(candidate, request));
    if (!route) throw new Error('no route matches');
    if (!route.isPublic && request.headers.authorization !== `Bearer ${server.token}`) {
      throw new FakeApiError('unauthenticated');
    }

    const key = request.headers['idempotency-key'];
    const response = responsesByIdempotencyKey.get(key) ?? (await runRoute(route, request, server));
    if (key) responsesByIdempotencyKey.set(key, response);
    return response;
  };

  const createResponse = async (request) => {
    try {
      return await routeRequest(request);
    } catch (error) {
      if (error instanceof FakeApiError) return error.response;
      // The app shows any 500 as a generic message, which would hide the cause from the test.
      console.error(`fake server: ${request.method} ${request.path}: ${error.stack}`);
      return new FakeApiError('internal_error').response;
    }
  };

  const handleRequest = async (request) => {
    server.requests.push(request);
    const failure = takeFailure(request);
    if (failure === 'timeout') return TIMEOUT_RESULT;
    if (failure === 'network_error') return NETWORK_ERROR_RESULT;
    if (failure === 'lost_response') return createResponse(request).then(() => TIMEOUT_RESULT);
    return failure ? new FakeApiError(failure).response : createResponse(request);
  };

  const server = {
    user: buildUser(user),
    token: createId(),
    records: createRecordStore({ cities: [TORONTO, VANCOUVER], ...records }),
    requests: [],
    socket,
    transport: { ...createFakeTransport(handleRequest), socketAdapter: () => socket },
    findRequests: (endpoint) =>
      server.requests.filter((request) => matchesEndpoint(endpoint, request)),
    /** `failure` is `timeout`, `network_error`, `lost_response` or an error code of the contract. */
    failNext: (endpoint, failure) => {
      pendingFailures.push({ endpoint, failure });
    },
    expireSessions: () => {
      server.token = createId();
    },
  };
  return server;
};
