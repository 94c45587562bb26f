import { createFakeSocket } from '@guzhi/dev/fakeServer/createFakeSocket';
import { focusManager, onlineManager } from '@tanstack/react-query';

import { maintainConnection, MAX_RECONNECTION_DELAY_MS } from './socket';

jest.useFakeTimers();

describe('maintainConnection with a disconnected socket', () => {
  let socket;
  let closeConnection;

  beforeEach(() => {
    socket = createFakeSocket();
    closeConnection = maintainConnection(socket);
    socket.disconnect();
  });

  afterEach(() => closeConnection());

  const refuseHandshake = (errorCode) => {
    socket.receive('connect_error', new Error(errorCode));
    jest.advanceTimersByTime(MAX_RECONNECTION_DELAY_MS);
  };

  it('reconnects on return from the background', () => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);

    expect(socket.connected).toBe(true);
  });

  it('reconnects when the network returns', () => {
    onlineManager.setOnline(false);
    onlineManager.setOnline(true);

    expect(socket.connected).toBe(true);
  });

  it('retries a handshake that an unavailable server refused', () => {
    refuseHandshake('service_unavailable');

    expect(socket.connected).toBe(true);
  });

  it('does not retry with a token that the server refused', () => {
    refuseHandshake('unauthenticated');

    expect(socket.connected).toBe(false);
  });

  it('does not reconnect after it is closed', () => {
    closeConnection();

    focusManager.setFocused(false);
    focusManager.setFocused(true);

    expect(socket.connected).toBe(false);
  });
});
