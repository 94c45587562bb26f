/** A failed request. It holds no request body or token, so it is safe to log. */
export class ApiError extends Error {
  constructor({ code, status, fields, retryAfterSec, details }) {
    super(`API request failed with code ${code}`);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fields = fields;
    this.retryAfterSec = retryAfterSec;
    this.details = details;
  }
}

/** After a 4xx status the server has changed nothing, and the same request would fail again. */
export const isClientError = (error) => error.status >= 400 && error.status < 500;

const CODES_BY_AXIOS_CODE = {
  ECONNABORTED: 'timeout',
  ETIMEDOUT: 'timeout',
  ERR_CANCELED: 'cancelled',
};

export const convertAxiosError = ({ code, response }) => {
  if (!response?.status)
    return new ApiError({ code: CODES_BY_AXIOS_CODE[code] ?? 'network_error' });

  const { status, headers, data } = response;
  // A proxy's own error page has no error code.
  if (!data?.error?.code) return new ApiError({ code: 'service_unavailable', status });

  const { error, ...details } = data;
  return new ApiError({
    code: error.code,
    status,
    fields: error.fields,
    retryAfterSec: Number(headers['retry-after']) || undefined,
    details,
  });
};
