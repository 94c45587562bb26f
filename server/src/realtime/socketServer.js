import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';

import { createPool } from '../db/connection.js';
import { authenticateToken } from '../features/auth/sessionService.js';
import { addEventSubscriptionListeners } from '../features/events/eventRealtime.js';
import { readBearerToken } from '../http/access.js';
import { ApiError } from '../http/ApiError.js';
import { getSessionRoom, getUserRoom } from './rooms.js';

// One connection listens and one publishes, which keeps a process's events in order.
const ADAPTER_POOL_SIZE = 2;
const MAX_CLIENT_MESSAGE_BYTES = 4096;

const authenticateSocket = (context) => async (socket, next) => {
  const { auth, headers } = socket.handshake;
  const token =
    typeof auth.token === 'string' ? auth.token : readBearerToken(headers.authorization);
  try {
    socket.data.viewer = await authenticateToken(context, token);
    next();
  } catch (error) {
    next(new Error(error instanceof ApiError ? error.code : 'service_unavailable'));
  }
};

export const createSocketServer = (context) => {
  const { config, logger } = context;
  // A pool of its own, so that events do not wait behind a burst of requests.
  const pool = createPool({ databaseUrl: config.databaseUrl, poolSize: ADAPTER_POOL_SIZE, logger });
  const errorHandler = (error) => logger.warn({ error }, 'socket adapter failed');
  const io = new Server({
    adapter: createAdapter(pool, { errorHandler }),
    maxHttpBufferSize: MAX_CLIENT_MESSAGE_BYTES,
    serveClient: false,
  });

  io.use(authenticateSocket(context));
  io.on('connection', (socket) => {
    const { viewer } = socket.data;
    socket.join([getUserRoom(viewer.id), getSessionRoom(viewer.sessionId)]);
    addEventSubscriptionListeners(context, socket);
  });

  return {
    io,
    /** Also closes the attached HTTP server, after its requests in flight. */
    close: async () => {
      await io.close();
      await pool.end();
    },
  };
};
