import { listAllItems } from './lists.js';

/** Every result in the viewer's city. `params` adds to the query string. */
export const listSearchResults = (viewer, q, params) =>
  listAllItems(viewer, `/search?${new URLSearchParams({ cityId: viewer.cityId, q, ...params })}`);

export const listSearchIds = async (viewer, q, params) =>
  (await listSearchResults(viewer, q, params)).map((result) => result.id);

export const listHighlights = ({ text, highlights }) =>
  highlights.map(({ start, end }) => text.slice(start, end));
