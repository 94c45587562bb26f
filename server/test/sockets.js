import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

/** Resolves to a connected socket, which closes at the end of the test. */
export const connectTestSocket = (server, token) =>
  new Promise((resolve, reject) => {
    const options = { auth: { token }, transports: ['websocket'], reconnection: false };
    const socket = io(server.baseUrl, { ...options, forceNew: true });
    onTestFinished(() => socket.close());
    socket.once('connect', () => resolve(socket));
    socket.once('connect_error', reject);
  });

export const waitForSocketEvent = (socket, eventName) =>
  new Promise((resolve) => socket.once(eventName, resolve));
