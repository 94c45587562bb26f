import { ERROR_STATUSES } from '@guzhi/contract/errorCodes';

const RETRY_AFTER_SEC = 30;

/** Thrown by a route to answer with one of the contract's error codes. */
export class FakeApiError extends Error {
  constructor(code, { fields, details } = {}) {
    super(`the fake server answered with ${code}`);
    this.response = {
      status: ERROR_STATUSES[code],
      headers: code === 'rate_limited' ? { 'retry-after': String(RETRY_AFTER_SEC) } : {},
      data: {
        error: { code, message: this.message, fields },
        ...(code === 'suspended' && { status: 'suspended' }),
        ...details,
      },
    };
  }
}
