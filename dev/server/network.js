import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';

import { serve } from '@hono/node-server';

export const LOOPBACK_ADDRESS = '127.0.0.1';

// Container, virtual machine and VPN interfaces, which a phone cannot reach.
const VIRTUAL_INTERFACE_NAME = /^(br-|bridge|docker|tailscale|u?tun|vbox|veth|virbr|vmnet|wg)/i;

/** Returns the address at which a phone on the same network reaches this machine. */
export const findLanAddress = (interfaces = networkInterfaces()) =>
  Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL_INTERFACE_NAME.test(name))
    .flatMap(([, addresses]) => addresses)
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? LOOPBACK_ADDRESS;

/** Resolves to `preferredPort` if it is free, and to any free port otherwise. */
export const findFreePort = async (preferredPort = 0) => {
  const server = createServer();
  try {
    await once(server.listen(preferredPort), 'listening');
  } catch (error) {
    if (error.code === 'EADDRINUSE') return findFreePort();
    throw error;
  }
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
};

/** Serves a Hono app on a free port that only this machine reaches. */
export const serveOnLoopback = async (app) => {
  const server = serve({
    fetch: app.fetch,
    hostname: LOOPBACK_ADDRESS,
    port: 0,
    // A Jest worker that blocks past the default 5 s would reuse a connection as it closes.
    serverOptions: { keepAliveTimeout: 0 },
  });
  await once(server, 'listening');
  return {
    url: `http://${LOOPBACK_ADDRESS}:${server.address().port}`,
    stop: () => server.close().closeAllConnections(),
  };
};
