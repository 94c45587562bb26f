import { MAX_SAVED_ITEM_COUNT } from '@guzhi/contract/savedItems';

import { mapPage } from '../../db/pagination.js';
import { runTransaction } from '../../db/transaction.js';
import { ApiError, createNotFoundError } from '../../http/ApiError.js';
import { getContentSummaries } from '../contentSummaries/contentSummaries.js';
import { lockUser } from '../users/userQueries.js';
import {
  countSavedItems,
  deleteSavedItem,
  selectSavedItemPage,
  upsertSavedItem,
} from './savedItemQueries.js';

export const listSavedItems = async (context, viewer, query) => {
  const page = await selectSavedItemPage(context.db, { ...query, userId: viewer.id });
  const summaries = await getContentSummaries(context, viewer, page.items);
  return mapPage(page, ({ savedAt }, index) => ({ ...summaries[index], savedAt }));
};

export const saveItem = (context, viewer, target) =>
  runTransaction(context, async (tx) => {
    // Lock the user row so that concurrent saves cannot exceed the limit together.
    await lockUser(tx.db, viewer.id);
    const [summary] = await getContentSummaries(tx, viewer, [target]);
    if (!summary.isAvailable) throw createNotFoundError(target.type, target.id);

    const { createdAt } = await upsertSavedItem(tx.db, {
      userId: viewer.id,
      targetType: target.type,
      targetId: target.id,
      createdAt: tx.clock.now(),
    });
    if ((await countSavedItems(tx.db, viewer.id)) > MAX_SAVED_ITEM_COUNT) {
      throw new ApiError(
        'too_many_saved_items',
        `saved item count must be <= ${MAX_SAVED_ITEM_COUNT}`,
      );
    }
    return { ...summary, savedAt: createdAt };
  });

export const unsaveItem = async ({ db }, viewer, target) => {
  await deleteSavedItem(db, viewer.id, target);
};
