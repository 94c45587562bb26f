import { normalizeTag } from '@guzhi/contract/tags';

import { mapPage } from '../../db/pagination.js';
import { foldText } from '../../text/foldText.js';
import { addTagUsage, deletePostTags, insertPostTags, selectTagPage } from './tagQueries.js';

/** Keeps the first spelling of tags that differ only in script, such as 留學 and 留学. */
export const deduplicateTags = (names) => {
  const keys = names.map(foldText);
  return names.filter((_, index) => keys.indexOf(keys[index]) === index);
};

/** Makes the tag feeds and counts agree with the post's current `tags` and `status`. */
export const syncPostTags = async (db, post) => {
  const names = post.status === 'visible' ? post.tags : [];
  const newKeys = names.map(foldText);
  const oldKeys = await deletePostTags(db, post.id);
  if (newKeys.length > 0) await insertPostTags(db, post, newKeys);

  // Sorted, so that concurrent posts lock their tags in the same order.
  const usageRows = [...new Set([...oldKeys, ...newKeys])].sort().map((key) => ({
    cityId: post.cityId,
    key,
    name: names[newKeys.indexOf(key)] ?? key,
    useCount: Number(newKeys.includes(key)) - Number(oldKeys.includes(key)),
  }));
  if (usageRows.length > 0) await addTagUsage(db, usageRows);
};

export const listTags = async ({ db }, viewer, { q = '', ...query }) => {
  const searchKey = foldText(normalizeTag(q));
  const page = await selectTagPage(db, { ...query, searchKey, viewerId: viewer.id });
  return mapPage(page, ({ name, useCount }) => ({ name, useCount }));
};
