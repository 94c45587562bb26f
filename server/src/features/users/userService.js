import { computeDistanceM } from '@guzhi/contract/distance';
import { CITY_CENTER_CELL_ID, MAX_CITY_DISTANCE_M } from '@guzhi/contract/people';
import { isOnboarded } from '@guzhi/contract/users';

import { runTransaction } from '../../db/transaction.js';
import { ApiError, createSuspendedError } from '../../http/ApiError.js';
import { inheritSuspension } from '../auth/suspendedIdentities.js';
import { findCity, requireCity } from '../cities/cityQueries.js';
import { attachImage } from '../media/mediaAttachments.js';
import { buildMediaUrl } from '../media/mediaViews.js';
import { getCellCenter, getCellId } from './locationGrid.js';
import { getSchoolKey } from './schoolKey.js';
import { lockUser, selectMe, updateUser } from './userQueries.js';

const FIELDS_ALLOWED_WHILE_SUSPENDED = ['language', 'chineseScript', 'pushToken'];

const isAllowedWhileSuspended = ([field, value]) =>
  FIELDS_ALLOWED_WHILE_SUSPENDED.includes(field) || (field === 'visibleInPeople' && !value);

export const getMe = async ({ db, config }, userId) => {
  const [{ avatar, cellId, ...user }] = await selectMe(db, { userId });
  const cellCenter = getCellCenter(cellId);
  return {
    ...user,
    avatarId: avatar?.id ?? null,
    avatarUrl: buildMediaUrl(config, avatar?.thumbKey),
    approxLat: cellCenter?.lat ?? null,
    approxLng: cellCenter?.lng ?? null,
  };
};

const getDerivedColumns = (user, changes) => {
  const { school, cityId, visibleInPeople } = { ...user, ...changes };
  const isCellKept = visibleInPeople && cityId === user.cityId;
  return {
    schoolKey: school && getSchoolKey(school),
    cellId: isCellKept ? user.cellId : CITY_CENTER_CELL_ID,
  };
};

export const updateMe = async (context, viewer, input) => {
  // An account that starts suspended must still complete onboarding, to read and to appeal.
  const isRestricted = viewer.status === 'suspended' && isOnboarded(viewer);
  if (isRestricted && !Object.entries(input).every(isAllowedWhileSuspended)) {
    throw createSuspendedError();
  }
  const { avatarId, ...changes } = input;
  await runTransaction(context, async (tx) => {
    const user = await lockUser(tx.db, viewer.id);
    // The account's deletion may have committed while this request waited for the lock.
    if (user.status === 'deleted') throw new ApiError('unauthenticated', 'the account is deleted');
    if (!user.cityId) await inheritSuspension(tx, user.id);
    await attachImage(tx, viewer, { type: 'user', id: viewer.id }, avatarId);
    if (changes.cityId) await requireCity(tx.db, changes.cityId);
    await updateUser(tx.db, viewer.id, { ...changes, ...getDerivedColumns(user, changes) });
  });
  return getMe(context, viewer.id);
};

export const updateLocation = async (context, viewer, position) => {
  const cellId = getCellId(position);
  await runTransaction(context, async (tx) => {
    const user = await lockUser(tx.db, viewer.id);
    if (!user.visibleInPeople) throw new ApiError('not_in_people', 'visibleInPeople must be true');

    // Measured from the cell, so that the outcome reveals nothing about the position within it.
    const distanceM = computeDistanceM(getCellCenter(cellId), await findCity(tx.db, user.cityId));
    const isNearCity = distanceM <= MAX_CITY_DISTANCE_M;
    await updateUser(tx.db, viewer.id, { cellId: isNearCity ? cellId : CITY_CENTER_CELL_ID });
  });
  return getMe(context, viewer.id);
};
