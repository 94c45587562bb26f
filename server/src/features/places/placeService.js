import { hasPlaceName } from '@guzhi/contract/places';

import { runTransaction } from '../../db/transaction.js';
import { ApiError, createInputError } from '../../http/ApiError.js';
import { requireCity } from '../cities/cityQueries.js';
import { getAddressKey } from '../geocoding/parsing/addressKey.js';
import { createOnce } from '../idempotency/createOnce.js';
import { attachMedia } from '../media/mediaAttachments.js';
import { consumeRateLimit } from '../rateLimits/rateLimitService.js';
import { indexContent } from '../searchIndex/searchIndex.js';
import { insertPlace, lockPlace, updatePlaceRow } from './placeQueries.js';
import { getPlace, listDuplicates } from './placeViews.js';

const checkDuplicates = async (tx, viewer, place) => {
  const candidates = await listDuplicates(tx, viewer, place);
  if (candidates.length > 0) {
    const message = 'a nearby place has a similar name; set skipDuplicateCheck to add it anyway';
    throw new ApiError('possible_duplicate', message, { extraBody: { candidates } });
  }
};

export const createPlace = async (context, viewer, input, idempotencyKey) => {
  const { mediaIds, skipDuplicateCheck, ...columns } = input;
  const request = { userId: viewer.id, resourceType: 'place', idempotencyKey };
  const placeId = await createOnce(context, request, async (tx, id) => {
    await consumeRateLimit(tx, 'places', viewer.id);
    const city = await requireCity(tx.db, columns.cityId);
    if (!skipDuplicateCheck) await checkDuplicates(tx, viewer, columns);
    await insertPlace(tx.db, {
      ...columns,
      addressKey: getAddressKey(columns.address, city),
      id,
      createdBy: viewer.id,
      createdAt: tx.clock.now(),
    });
    await indexContent(tx.db, 'place', id);
    await attachMedia(tx, viewer, { type: 'place', id }, mediaIds);
  });
  return getPlace(context, viewer, placeId);
};

export const updatePlace = async (context, viewer, placeId, { mediaIds, ...changes }) => {
  await runTransaction(context, async (tx) => {
    await lockPlace(tx.db, placeId);
    const place = { ...(await getPlace(tx, viewer, placeId)), ...changes };
    if (!place.canEdit) {
      throw new ApiError(
        'forbidden',
        `user ${viewer.id} must be a moderator, or the creator of a place that no other user reviewed`,
      );
    }
    if (!hasPlaceName(place)) throw createInputError({ nameZh: { code: 'required' } });
    await updatePlaceRow(tx.db, placeId, {
      ...changes,
      addressKey: getAddressKey(place.address, place.city),
    });
    await indexContent(tx.db, 'place', placeId);
    await attachMedia(tx, viewer, { type: 'place', id: placeId }, mediaIds);
  });
  return getPlace(context, viewer, placeId);
};

/** The one way to hide or restore a place. */
export const setPlaceStatus = (tx, placeId, status) => updatePlaceRow(tx.db, placeId, { status });
