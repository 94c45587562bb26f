import { Server } from 'socket.io';

import { authenticateToken } from '../features/auth/sessionService.js';
import { addEventSubscriptionListeners } from '../features/events/eventRealtime.js';
import { readBearerToken } from '../http/access.js';
import { ApiError } from '../http/ApiError.js';
import { getSessionRoom, getUserRoom } from './rooms.js';
import { startSocketAdapter } from './socketAdapter.js';

const MAX_CLIENT_MESSAGE_BYTES = 4096;

const readToken = ({ handshake: { auth, headers } }) =>
  typeof auth.token === 'string' ? auth.token : readBearerToken(headers.authorization);

const authenticateSocket = (context) => async (socket, next) => {
  try {
    socket.data.viewer = await authenticateToken(context, readToken(socket));
    next();
  } catch (error) {
    next(new Error(error instanceof ApiError ? error.code : 'service_unavailable'));
  }
};

/** The app then connects again, which checks its session and refetches its data. */
const forceReconnection = (socket) => socket.conn.close();

const handleConnection = (context, socket) => {
  const { viewer } = socket.data;
  socket.join([getUserRoom(viewer.id), getSessionRoom(viewer.sessionId)]);
  addEventSubscriptionListeners(context, socket);
  // A sign-out during the handshake found no socket in the session's room.
  authenticateToken(context, readToken(socket)).catch(() => forceReconnection(socket));
};

/** `io` can still emit after `io.close()`, until `closePools()`. */
export const startSocketServer = async (context) => {
  const io = new Server({ maxHttpBufferSize: MAX_CLIENT_MESSAGE_BYTES, serveClient: false });
  const { onReconnect, closePools } = await startSocketAdapter(context, io);

  io.use(authenticateSocket(context));
  io.on('connection', (socket) => handleConnection(context, socket));
  onReconnect(() => io.of('/').sockets.forEach(forceReconnection));
  return { io, closePools };
};

/** For a process without clients: `io` emits to the clients of the other processes. */
export const startSocketPublisher = async (context) => {
  const io = new Server();
  const { closePools } = await startSocketAdapter(context, io);
  const closePublisher = async () => {
    io.of('/').adapter.close();
    await closePools();
  };
  return { io, closePublisher };
};
