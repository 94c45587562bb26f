import { deleteExpiredCredentials } from '../features/auth/sessionService.js';
import { deleteExpiredRateLimits } from '../features/rateLimits/rateLimitService.js';

/** Each task is `(context, payload) => Promise`. A task that throws is retried with backoff. */
export const TASKS = {
  deleteExpiredCredentials,
  deleteExpiredRateLimits,
};

/** In UTC. */
export const CRONTAB = `
10 * * * * deleteExpiredRateLimits
20 4 * * * deleteExpiredCredentials
`;
