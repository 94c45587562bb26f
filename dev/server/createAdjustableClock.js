import { HOUR_MS } from '@guzhi/server/src/time.js';

/** Real time, except inside `runHoursAgo`, which gives the sample content its history. */
export const createAdjustableClock = () => {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() - offsetMs),
    runHoursAgo: async (hourCount, action) => {
      const previousOffsetMs = offsetMs;
      offsetMs = hourCount * HOUR_MS;
      try {
        return await action();
      } finally {
        offsetMs = previousOffsetMs;
      }
    },
  };
};
