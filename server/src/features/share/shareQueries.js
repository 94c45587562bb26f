import { and, eq, sql } from 'drizzle-orm';

import { definePreparedQuery } from '../../db/preparedQuery.js';
import { cities } from '../../db/tables/cities.js';
import { events } from '../../db/tables/events.js';
import { places } from '../../db/tables/places.js';
import { posts } from '../../db/tables/posts.js';
import { selectFirstMedia } from '../media/mediaViews.js';
import { selectPlaceCoverTargetId } from '../media/placePhotos.js';
import { ANONYMOUS_VIEWER, buildVisibilityFilter } from '../visibility/visibilityFilter.js';

/** `fields` is all that the page may show: what is not selected cannot leak. */
const definePublicQuery = (name, table, fields) =>
  definePreparedQuery(name, (db) =>
    db
      .select({
        ...fields,
        city: { nameZh: cities.nameZh, nameZhHant: cities.nameZhHant, nameEn: cities.nameEn },
      })
      .from(table)
      .innerJoin(cities, eq(cities.id, table.cityId))
      .where(
        and(eq(table.id, sql.placeholder('id')), buildVisibilityFilter(ANONYMOUS_VIEWER, table)),
      ),
  );

export const selectPublicPost = definePublicQuery('select_public_post', posts, {
  title: posts.title,
});

export const selectPublicPlace = definePublicQuery('select_public_place', places, {
  nameZh: places.nameZh,
  nameEn: places.nameEn,
  address: places.address,
  ratingAvg: places.ratingAvg,
  ratingCount: places.ratingCount,
  cover: selectFirstMedia(selectPlaceCoverTargetId(ANONYMOUS_VIEWER)),
});

export const selectPublicEvent = definePublicQuery('select_public_event', events, {
  title: events.title,
  startLocal: events.startLocal,
  endLocal: events.endLocal,
  endAt: events.endAt,
  status: events.status,
  cover: selectFirstMedia(events.id),
});
