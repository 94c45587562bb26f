import { randomUUID } from 'node:crypto';

import { DEFAULT_PAGE_SIZE } from '@guzhi/contract/limits';

import { FakeApiError } from './FakeApiError.js';

export const createId = () => randomUUID();

/** Returns an object in which every property is an array of records, empty until it is filled. */
export const createRecordStore = (initialRecords) =>
  new Proxy({ ...initialRecords }, { get: (store, name) => (store[name] ??= []) });

export const findRecord = (records, id) => {
  const record = records.find((candidate) => candidate.id === id);
  if (!record) throw new FakeApiError('not_found');
  return record;
};

export const removeRecord = (records, id) => {
  records.splice(records.indexOf(findRecord(records, id)), 1);
};

export const createPage = (records, { cursor = '0', limit = DEFAULT_PAGE_SIZE } = {}) => {
  const startIndex = Number(cursor);
  const endIndex = startIndex + Number(limit);
  return {
    items: records.slice(startIndex, endIndex),
    nextCursor: endIndex < records.length ? String(endIndex) : null,
  };
};

export const toUserSummary = ({ id, displayName, avatarUrl }) => ({ id, displayName, avatarUrl });
