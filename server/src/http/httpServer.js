import { createServer } from 'node:http';

// Node's default of 5 minutes would end a large upload on a slow link. Idle sockets end instead.
const REQUEST_TIMEOUT_MS = 2 * 60 * 60 * 1000;
const SOCKET_IDLE_TIMEOUT_MS = 60_000;
const BODY_IDLE_TIMEOUT_MS = 15_000;
// Above the 60 s of common proxies, so that a proxy never reuses a connection as it closes.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const DRAIN_INTERVAL_MS = 50;

/** Calls `readBody()`, and closes the connection if the client stops sending meanwhile. */
export const runWithBodyTimeout = async ({ socket }, readBody) => {
  socket.setTimeout(BODY_IDLE_TIMEOUT_MS);
  try {
    return await readBody();
  } finally {
    socket.setTimeout(SOCKET_IDLE_TIMEOUT_MS);
  }
};

export const createHttpServer = (requestListener) => {
  const options = { requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS };
  const httpServer = createServer(options, requestListener);
  httpServer.setTimeout(SOCKET_IDLE_TIMEOUT_MS);

  const upgradedSockets = new Set();
  httpServer.on('upgrade', (request, socket) => {
    upgradedSockets.add(socket);
    socket.once('close', () => upgradedSockets.delete(socket));
    // Node removes its own listener at an upgrade, so a reset would be an uncaught exception.
    socket.on('error', () => socket.destroy());
  });

  /**
   * Ends each connection once it has no request in flight. `httpServer.close` alone would wait for
   * keep-alive connections, and for the WebSockets of phones that have lost their signal.
   */
  const drainConnections = () => {
    httpServer.prependListener('request', (request, response) => {
      response.setHeader('Connection', 'close');
    });
    const timer = setInterval(() => {
      httpServer.closeIdleConnections();
      for (const socket of upgradedSockets) socket.destroy();
    }, DRAIN_INTERVAL_MS);
    httpServer.once('close', () => clearInterval(timer));
  };

  return { httpServer, drainConnections };
};
