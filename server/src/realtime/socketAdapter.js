import { EventEmitter, once } from 'node:events';
import { Socket } from 'node:net';

import { createAdapter } from '@socket.io/postgres-adapter';

import { createPool } from '../db/connection.js';

// A listener receives its own process's heartbeat every 5 s, so a longer silence means a hang.
const LISTENER_IDLE_TIMEOUT_MS = 15_000;

const createListenerSocket = () => {
  const socket = new Socket();
  return socket.setTimeout(LISTENER_IDLE_TIMEOUT_MS, () => socket.destroy());
};

/**
 * Gives `io` the adapter that carries its events between processes, through LISTEN and NOTIFY.
 * `onReconnect(callback)` reports the end of a period in which other processes' events were lost.
 */
export const startSocketAdapter = async (context, io) => {
  // One publishing connection keeps a process's events in order, and apart from its requests.
  const publisherPool = createPool(context, { max: 1 });
  const listenerPool = createPool(context, { max: 1, stream: createListenerSocket });
  const events = new EventEmitter();

  const connectListener = async () => {
    const client = await listenerPool.connect();
    // The library reconnects without releasing the lost connection, which would exhaust the pool.
    client.once('end', () => client.release(true));
    // LISTEN is this connection's only query.
    client.once('drain', () => events.emit('listening'));
    return client;
  };

  const errorHandler = (error) => context.logger.warn({ error }, 'socket adapter failed');
  const adapter = createAdapter(
    { connect: connectListener, query: (text, values) => publisherPool.query(text, values) },
    { errorHandler },
  );
  io.adapter(adapter);
  await once(events, 'listening');

  return {
    onReconnect: (callback) => events.on('listening', callback),
    /** Call it after Socket.IO has closed the adapter. */
    closePools: async () => {
      // `end` drops queued queries, so this one waits behind the events not yet published.
      await publisherPool.query('select 1').catch(errorHandler);
      await Promise.all([publisherPool.end(), listenerPool.end()]);
    },
  };
};
