import { requireSuccess } from '@guzhi/dev/apiClient.js';

/** Follows `nextCursor` to the end of a list. */
export const listAllItems = async (user, path) => {
  const items = [];
  let cursor = '';
  do {
    const separator = path.includes('?') ? '&' : '?';
    const page = await requireSuccess(user.api.get(`${path}${separator}cursor=${cursor}`));
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
};

export const listAllIds = async (user, path) =>
  (await listAllItems(user, path)).map((item) => item.id);
