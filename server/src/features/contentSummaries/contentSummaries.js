import { truncateText } from '@guzhi/contract/text';
import { and, eq, inArray } from 'drizzle-orm';

import { places } from '../../db/tables/places.js';
import { posts } from '../../db/tables/posts.js';
import { pickLocalizedText } from '../../text/localization.js';
import { buildMediaUrl, selectThumbKey } from '../media/mediaViews.js';
import { buildVisibilityFilter } from '../visibility/visibilityFilter.js';

const UNTITLED_POST_EXCERPT_LENGTH = 40;

// `isListed` excludes hidden rows, which the visibility filter still shows to their owner.
const SOURCES = {
  post: {
    table: posts,
    isListed: eq(posts.status, 'visible'),
    fields: { title: posts.title, bodyPreview: posts.bodyPreview },
    formatTitle: (row) => row.title ?? truncateText(row.bodyPreview, UNTITLED_POST_EXCERPT_LENGTH),
  },
  place: {
    table: places,
    isListed: eq(places.status, 'visible'),
    fields: { nameZh: places.nameZh, nameEn: places.nameEn },
    formatTitle: (row, viewer) => pickLocalizedText(viewer, row.nameZh, row.nameEn),
  },
};

const selectSummaryRows = (db, viewer, { table, isListed, fields }, ids) =>
  db
    .select({ ...fields, id: table.id, thumbKey: selectThumbKey(table.id) })
    .from(table)
    .where(and(inArray(table.id, ids), isListed, buildVisibilityFilter(viewer, table)));

/**
 * Returns `{type, id, isAvailable, title?, imageUrl?}` for each `{type, id}` in `targets`, in the
 * same order, with one query a type.
 */
export const getContentSummaries = async ({ db, config }, viewer, targets) => {
  const summaries = new Map();
  for (const [type, source] of Object.entries(SOURCES)) {
    const ids = targets.filter((target) => target.type === type).map((target) => target.id);
    if (ids.length === 0) continue;
    for (const row of await selectSummaryRows(db, viewer, source, ids)) {
      summaries.set(`${type}/${row.id}`, {
        title: source.formatTitle(row, viewer),
        imageUrl: buildMediaUrl(config, row.thumbKey) ?? undefined,
      });
    }
  }
  return targets.map(({ type, id }) => {
    const summary = summaries.get(`${type}/${id}`);
    return { type, id, isAvailable: summary !== undefined, ...summary };
  });
};
