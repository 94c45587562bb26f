import { useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 250;

const subscribeToTicks = (listener) => {
  const timer = setInterval(listener, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
};

/** Seconds until `endTimeMs`. It reads the clock, because timers stop while the mail app is open. */
export const useCountdown = (endTimeMs) =>
  useSyncExternalStore(subscribeToTicks, () =>
    Math.max(0, Math.ceil((endTimeMs - Date.now()) / 1000)),
  );
