import { runTransaction } from '../../db/transaction.js';
import { createSuspendedError } from '../../http/ApiError.js';
import { requireCity } from '../cities/cityQueries.js';
import { attachImage } from '../media/mediaAttachments.js';
import { buildMediaUrl } from '../media/mediaViews.js';
import { lockUser, selectMe, updateUser } from './userQueries.js';

const FIELDS_ALLOWED_WHILE_SUSPENDED = ['language', 'chineseScript', 'pushToken'];

const isAllowedWhileSuspended = ([field, value]) =>
  FIELDS_ALLOWED_WHILE_SUSPENDED.includes(field) || (field === 'visibleInPeople' && !value);

export const getMe = async ({ db, config }, userId) => {
  const [{ avatar, ...user }] = await selectMe(db, { userId });
  return {
    ...user,
    avatarId: avatar?.id ?? null,
    avatarUrl: buildMediaUrl(config, avatar?.thumbKey),
  };
};

export const updateMe = async (context, viewer, input) => {
  if (viewer.status === 'suspended' && !Object.entries(input).every(isAllowedWhileSuspended)) {
    throw createSuspendedError();
  }
  const { avatarId, ...changes } = input;
  await runTransaction(context, async (tx) => {
    await lockUser(tx.db, viewer.id);
    await attachImage(tx, viewer, { type: 'user', id: viewer.id }, avatarId);
    if (changes.cityId) await requireCity(tx.db, changes.cityId);
    if (Object.keys(changes).length > 0) await updateUser(tx.db, viewer.id, changes);
  });
  return getMe(context, viewer.id);
};
