import { MAX_PAGE_SIZE } from '@guzhi/contract/limits';

import client from './client';

export const getAllSavedItems = async (config) => {
  const items = [];
  let cursor;
  do {
    const page = await client.get('/me/saved', {
      params: { cursor, limit: MAX_PAGE_SIZE },
      ...config,
    });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
};

export const saveItem = ({ type, id }) => client.put(`/me/saved/${type}/${id}`);

export const unsaveItem = ({ type, id }) => client.delete(`/me/saved/${type}/${id}`);
