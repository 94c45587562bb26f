import { and, eq, sql } from 'drizzle-orm';

import { media } from '../../db/tables/media.js';
import { places, reviews } from '../../db/tables/places.js';
import { buildVisibilityFilter } from '../visibility/visibilityFilter.js';
import { selectMediaList } from './mediaViews.js';

const buildHasMediaFilter = (targetIdColumn) =>
  // As a scalar subquery this stays an index lookup a row. EXISTS can become a join over all media.
  sql`(select true from ${media} where ${eq(media.targetId, targetIdColumn)} limit 1)`;

/** `hasPhotos` selects the index. It can outlive the photos, as those of a deleted account. */
const selectFromReviewsWithPhotos = (viewer, expression, reviewCount) => sql`(
  select ${expression} from ${reviews}
  where ${and(
    eq(reviews.placeId, places.id),
    sql`${reviews.hasPhotos} and ${reviews.status} = 'visible'`,
    buildVisibilityFilter(viewer, reviews),
    buildHasMediaFilter(reviews.id),
  )}
  order by ${reviews.createdAt} desc limit ${sql.raw(String(reviewCount))}
)`;

/** The id that a place's cover photo is attached to: the place's own, or its newest review's. */
export const selectPlaceCoverTargetId = (viewer) => sql`(select case
  when ${buildHasMediaFilter(places.id)} then ${places.id}
  else ${selectFromReviewsWithPhotos(viewer, reviews.id, 1)}
end)`;

/** A select field: one media list for each of a place's newest reviews with photos. */
export const selectReviewPhotoLists = (viewer, reviewCount) =>
  sql`to_json(array${selectFromReviewsWithPhotos(viewer, selectMediaList(reviews.id), reviewCount)})`;
