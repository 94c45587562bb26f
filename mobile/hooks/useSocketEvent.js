import { useEffect, useEffectEvent } from 'react';

import { useSession } from './useSession';

/** Calls `listener(payload)` for each `eventName` on the session's socket. */
export const useSocketEvent = (eventName, listener) => {
  const { socket } = useSession();
  const callListener = useEffectEvent(listener);

  useEffect(() => {
    const handleEvent = (payload) => callListener(payload);
    socket.on(eventName, handleEvent);
    return () => {
      socket.off(eventName, handleEvent);
    };
  }, [socket, eventName]);
};
