import { and, eq, sql } from 'drizzle-orm';
import * as z from 'zod';

import { buildEarthPoint } from '../../db/earthPoint.js';
import { definePageQuery } from '../../db/pagination.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import { places } from '../../db/tables/places.js';
import { selectFirstMedia } from '../media/mediaViews.js';
import { selectPlaceCoverTargetId } from '../media/placePhotos.js';
import { VIEWER_PLACEHOLDER } from '../visibility/visibilityFilter.js';
import { isPlaceVisible, MARKER_FIELDS, SUMMARY_FIELDS } from './placeQueries.js';

const CARD_FIELDS = {
  ...SUMMARY_FIELDS,
  cover: selectFirstMedia(selectPlaceCoverTargetId(VIEWER_PLACEHOLDER)),
};

const origin = buildEarthPoint(sql.placeholder('lat'), sql.placeholder('lng'));
const distance = sql`(${places.point} <-> ${origin})`;

const isInCity = and(eq(places.cityId, sql.placeholder('cityId')), isPlaceVisible);

// A null `serviceLanguages` matches every place.
const matchesFilters = and(
  isInCity,
  sql`coalesce(${places.serviceLanguages} @> ${sql.placeholder('serviceLanguages')}, true)`,
);

// A GiST scan orders by distance alone. WITH TIES keeps every place that is as far as the last
// one, so that the outer query can order them by id without losing any between two pages.
const buildNearestFilter = (filter, rowCount) => sql`${places.id} = any(array(
  select ${places.id} from ${places} where ${filter}
  order by ${distance} fetch first ${rowCount} rows with ties
))`;

const SORTS = {
  rating: {
    sortColumns: { ratingScore: places.ratingScore, createdAt: places.createdAt, id: places.id },
  },
  newest: { sortColumns: { createdAt: places.createdAt, id: places.id } },
  distance: {
    sortColumns: { distance, id: places.id },
    cursorSchema: z.tuple([z.number(), z.guid()]),
    isAscending: true,
  },
};

/** Returns `(db, values)`, which runs the statement for `values.sort` and `values.category`. */
const defineListQuery = (name, fields) => {
  const defineSortQueries = (scope, scopeFilter) => {
    const entries = Object.entries(SORTS).map(([sort, options]) => {
      const buildQuery = (db, cursorFilter, rowCount) => {
        const filter = and(scopeFilter, matchesFilters, cursorFilter);
        return db
          .select({ ...fields, ...options.sortColumns })
          .from(places)
          .where(sort === 'distance' ? buildNearestFilter(filter, rowCount) : filter);
      };
      return [
        sort,
        definePageQuery({ ...options, name: `${scope}_${name}_by_${sort}`, buildQuery }),
      ];
    });
    return Object.fromEntries(entries);
  };
  const cityQueries = defineSortQueries('city');
  const categoryQueries = defineSortQueries(
    'category',
    eq(places.category, sql.placeholder('category')),
  );

  return (db, values) => (values.category ? categoryQueries : cityQueries)[values.sort](db, values);
};

export const selectPlaceCards = (db) => db.select(CARD_FIELDS).from(places);

export const selectCardPage = defineListQuery('place_cards', CARD_FIELDS);

export const selectMarkerPage = defineListQuery('place_markers', MARKER_FIELDS);

export const selectCardsWithinRadius = definePreparedQuery('select_cards_within_radius', (db) => {
  const radius = sql.placeholder('radiusMeters');
  const isInBoundingBox = sql`${places.point} <@ cube_enlarge(${origin}, ${radius}, 3)`;
  return selectPlaceCards(db)
    .where(and(isInCity, isInBoundingBox, sql`${distance} <= ${radius}`))
    .orderBy(distance)
    .limit(sql.placeholder('limit'));
});
