import { EventEmitter } from 'node:events';

/** The part of a Socket.IO client that the app uses. `receive` delivers a server's message. */
export const createFakeSocket = () => {
  const emitter = new EventEmitter();

  const setConnected = (isConnected) => {
    if (socket.connected !== isConnected) {
      socket.connected = isConnected;
      emitter.emit(isConnected ? 'connect' : 'disconnect');
    }
    return socket;
  };

  const socket = {
    connected: false,
    sentMessages: [],
    connect: () => setConnected(true),
    disconnect: () => setConnected(false),
    on: (name, listener) => emitter.on(name, listener),
    off: (name, listener) => emitter.off(name, listener),
    emit: (name, payload, acknowledge) => {
      socket.sentMessages.push({ name, payload });
      acknowledge?.({});
    },
    receive: (name, payload) => emitter.emit(name, payload),
  };
  return socket;
};
