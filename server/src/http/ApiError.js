import { ERROR_STATUSES } from '@guzhi/contract/errorCodes';

/** An expected refusal. `extraBody` is sent beside `error`. */
export class ApiError extends Error {
  constructor(code, message, { fields, extraBody, headers } = {}) {
    super(message);
    Object.assign(this, { code, status: ERROR_STATUSES[code], fields, extraBody, headers });
  }
}

const formatFieldError = ([name, { code, limit }]) =>
  limit === undefined ? `${name}: ${code}` : `${name}: ${code} (limit ${limit})`;

/** `fields` maps a field name to `{code, limit?}`. */
export const createInputError = (fields) =>
  new ApiError('invalid_input', Object.entries(fields).map(formatFieldError).join('; '), {
    fields,
  });

/** Missing, hidden and blocked resources get the same answer. */
export const createNotFoundError = (resourceType, id) =>
  new ApiError('not_found', `${resourceType} ${id} not found`);

export const requireOwner = (viewer, ownerId) => {
  if (viewer.id !== ownerId) {
    throw new ApiError('forbidden', `user ${viewer.id} does not own this resource`);
  }
};

export const createSuspendedError = () =>
  new ApiError('suspended', 'a suspended account cannot make this change', {
    extraBody: { status: 'suspended' },
  });
