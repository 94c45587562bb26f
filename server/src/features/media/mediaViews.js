import { eq, sql } from 'drizzle-orm';

import { media } from '../../db/tables/media.js';

export const MEDIA_JSON = sql`json_build_object(
  'id', ${media.id}, 'type', ${media.type}, 'key', ${media.key}, 'thumbKey', ${media.thumbKey},
  'blurhash', ${media.blurhash}, 'durationSec', ${media.durationSec},
  'width', ${media.width}, 'height', ${media.height}
)`;

const buildTargetClause = (targetIdColumn) =>
  sql`from ${media} where ${eq(media.targetId, targetIdColumn)}`;

const selectFromFirstMedia = (expression, targetIdColumn) =>
  sql`(select ${expression} ${buildTargetClause(targetIdColumn)} order by ${media.position} limit 1)`;

/** A select field: all media of a target, in order. Pass each to `formatMedia`. */
export const selectMediaList = (targetIdColumn) => sql`(
  select coalesce(json_agg(${MEDIA_JSON} order by ${media.position}), '[]')
  ${buildTargetClause(targetIdColumn)}
)`;

export const selectMediaCount = (targetIdColumn) =>
  sql`(select count(*)::int ${buildTargetClause(targetIdColumn)})`;

export const selectFirstMedia = (targetIdColumn) =>
  selectFromFirstMedia(MEDIA_JSON, targetIdColumn);

export const selectThumbKey = (targetIdColumn) =>
  selectFromFirstMedia(media.thumbKey, targetIdColumn);

export const buildMediaUrl = (config, key) => (key ? `${config.publicUrl}/media/${key}` : null);

export const formatMedia = (config, row) => ({
  id: row.id,
  type: row.type,
  url: buildMediaUrl(config, row.key),
  thumbUrl: buildMediaUrl(config, row.thumbKey),
  blurhash: row.blurhash,
  durationSec: row.durationSec,
  width: row.width,
  height: row.height,
});
