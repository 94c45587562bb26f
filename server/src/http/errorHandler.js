import { isDatabaseUnavailable } from '../db/databaseErrors.js';
import { ApiError } from './ApiError.js';

const DISK_FULL_CODES = ['ENOSPC', 'EDQUOT', 'EFBIG'];

const sendError = (c, { code, message, fields, extraBody, status, headers }) =>
  c.json({ error: { code, message, fields }, ...extraBody }, status, headers);

export const handleUnknownRoute = (c) =>
  sendError(c, new ApiError('not_found', `no ${c.req.method} route matches this path`));

const convertToApiError = (error, requestId) => {
  if (isDatabaseUnavailable(error)) {
    return new ApiError('service_unavailable', 'the database does not answer');
  }
  if (DISK_FULL_CODES.includes(error.code)) {
    return new ApiError('service_unavailable', 'the disk is full');
  }
  return new ApiError('internal_error', `request ${requestId} failed`);
};

export const createErrorHandler = (logger) => (error, c) => {
  if (error instanceof ApiError) return sendError(c, error);

  const requestId = c.get('requestId');
  logger.error({ requestId, error }, 'request failed');
  return sendError(c, convertToApiError(error, requestId));
};
