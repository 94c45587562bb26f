import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A loopback proxy to the service at `targetUrl`, which injects network faults. */
export const startTcpProxy = async (targetUrl, defaultPort) => {
  const url = new URL(targetUrl);
  const target = { host: url.hostname, port: url.port || defaultPort, noDelay: true };
  const connections = new Set();
  let mode = 'forward';
  let interception = null;

  const handleConnection = (client) => {
    if (mode === 'drop') return client.resetAndDestroy();
    const upstream = connect(target);
    const connection = { client, isHung: mode === 'hang' };
    connections.add(connection);
    let onHeldResponse = null;

    client.on('data', (chunk) => {
      if (interception && chunk.includes(interception.text)) {
        onHeldResponse = interception.resolve;
        interception = null;
        client.cork();
      }
      if (!connection.isHung) upstream.write(chunk);
    });
    upstream.on('data', (chunk) => {
      if (!connection.isHung) client.write(chunk);
      onHeldResponse?.(() => client.uncork());
    });

    const closeConnection = () => {
      connections.delete(connection);
      client.destroy();
      upstream.destroy();
    };
    client.on('error', closeConnection).on('close', closeConnection);
    upstream.on('error', closeConnection).on('end', () => client.end());
  };

  const server = createServer({ noDelay: true }, handleConnection);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${server.address().port}`;

  const dropConnections = () => {
    mode = 'drop';
    for (const { client } of connections) client.destroy();
  };

  return {
    url: url.href,
    /** Closes every connection, and refuses new ones until `restore`. */
    dropConnections,
    /** Discards all traffic without closing. These connections stay silent after `restore`. */
    hangConnections: () => {
      mode = 'hang';
      for (const connection of connections) connection.isHung = true;
    },
    restore: () => {
      mode = 'forward';
    },
    /**
     * Holds the response to the next request that contains `text`. Resolves, once the service has
     * answered, to the function that delivers the response.
     */
    holdResponse: (text) =>
      new Promise((resolve) => {
        interception = { text, resolve };
      }),
    stop: () => {
      dropConnections();
      server.close();
    },
  };
};
