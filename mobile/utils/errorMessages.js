const MINUTE_SEC = 60;
const HOUR_SEC = 3600;

const getRetryAfterMessage = (retryAfterSec, t) => {
  if (retryAfterSec < MINUTE_SEC) return t('errors.retryAfter.seconds', { count: retryAfterSec });
  if (retryAfterSec <= HOUR_SEC) {
    return t('errors.retryAfter.minutes', { count: Math.ceil(retryAfterSec / MINUTE_SEC) });
  }
  return t('errors.retryAfter.hours', { count: Math.ceil(retryAfterSec / HOUR_SEC) });
};

/** Translates an ApiError. Any other error, or a code from a newer server, gets a generic text. */
export const getErrorMessage = (error, t) => {
  if (error.code === 'rate_limited' && error.retryAfterSec) {
    return getRetryAfterMessage(error.retryAfterSec, t);
  }
  return t([`errors.codes.${error.code}`, 'errors.unknown']);
};

export const getFieldErrorMessage = ({ code, ...values }, t) =>
  t([`errors.fields.${code}`, 'errors.fields.invalid'], values);
