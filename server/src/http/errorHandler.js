import { ApiError } from './ApiError.js';

const sendError = (c, { code, message, fields, extraBody, status, headers }) =>
  c.json({ error: { code, message, fields }, ...extraBody }, status, headers);

export const handleUnknownRoute = (c) =>
  sendError(c, new ApiError('not_found', `no ${c.req.method} route matches this path`));

export const createErrorHandler = (logger) => (error, c) => {
  if (error instanceof ApiError) return sendError(c, error);

  const requestId = c.get('requestId');
  logger.error({ requestId, error }, 'request failed');
  return sendError(c, new ApiError('internal_error', `request ${requestId} failed`));
};
