import { randomUUID } from 'expo-crypto';

import { isClientError } from './ApiError';

/**
 * Creates a resource at most once over any number of attempts.
 *
 * `pendingKey` is the Idempotency-Key of an earlier attempt whose outcome is unknown, or null. The
 * server answers a repeated key with the first resource, so `update` then sends the current values.
 */
export const createIdempotently = async ({ pendingKey, savePendingKey, create, update }) => {
  const isRetry = pendingKey !== null;
  const key = pendingKey ?? randomUUID();
  await savePendingKey(key);

  try {
    const createdResource = await create({ headers: { 'Idempotency-Key': key } });
    const resource = isRetry && update ? await update(createdResource) : createdResource;
    await savePendingKey(null);
    return resource;
  } catch (error) {
    // A 404 on a retry means that the first resource was deleted, so its key can never succeed.
    if (isRetry && error.status === 404) {
      return createIdempotently({ pendingKey: null, savePendingKey, create, update });
    }
    if (!isRetry && isClientError(error)) await savePendingKey(null);
    throw error;
  }
};
