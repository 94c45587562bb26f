import { focusManager, onlineManager } from '@tanstack/react-query';

const MIN_RECONNECTION_DELAY_MS = 1000;
export const MAX_RECONNECTION_DELAY_MS = 30_000;

/** The session's one socket. It stays disconnected until `maintainConnection`. */
export const createSocket = ({ transport, token }) =>
  transport.socketAdapter(transport.apiUrl, {
    auth: { token },
    // Polling would need sticky sessions in front of several server processes.
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelay: MIN_RECONNECTION_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
  });

/** Connects `socket` and keeps it connected. Returns the function that disconnects it. */
export const maintainConnection = (socket) => {
  let retryTimer;

  const reconnectNow = () => {
    // disconnect() cancels a pending backoff delay.
    if (!socket.connected) socket.disconnect().connect();
  };

  // Socket.IO retries a lost connection by itself, but not a handshake that the server refused.
  const handleConnectError = (error) => {
    if (socket.active || error.message === 'unauthenticated') return;
    clearTimeout(retryTimer);
    retryTimer = setTimeout(reconnectNow, MAX_RECONNECTION_DELAY_MS);
  };

  const unsubscribeFromFocus = focusManager.subscribe((isFocused) => isFocused && reconnectNow());
  const unsubscribeFromNetwork = onlineManager.subscribe((isOnline) => isOnline && reconnectNow());
  socket.on('connect_error', handleConnectError);
  socket.connect();

  return () => {
    clearTimeout(retryTimer);
    unsubscribeFromFocus();
    unsubscribeFromNetwork();
    socket.off('connect_error', handleConnectError);
    socket.disconnect();
  };
};
