import { randomUUID } from 'node:crypto';

/** Logs the route pattern, never the URL, because paths and query strings hold users' data. */
export const createRequestLogger = (logger) => async (c, next) => {
  const startTime = performance.now();
  const requestId = randomUUID();
  c.set('requestId', requestId);

  await next();

  logger.info(
    {
      requestId,
      method: c.req.method,
      route: c.get('routePath'),
      userId: c.get('viewerId'),
      status: c.res.status,
      durationMs: Math.round(performance.now() - startTime),
    },
    'request',
  );
};
