import { EARTH_RADIUS_M } from '@guzhi/contract/distance';
import { and, between, sql } from 'drizzle-orm';

const RADIANS_PER_DEGREE = Math.PI / 180;
const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

const computeCosine = (degrees) => Math.cos(degrees * RADIANS_PER_DEGREE);

/** `computeDistanceM` in SQL, from a table with `lat` and `lng` columns. */
export const buildDistanceSql = (table, { lat, lng }) => sql`(
  ${sql.raw(String(2 * EARTH_RADIUS_M))} * asin(sqrt(least(1,
    sind((${table.lat} - ${lat}) / 2) ^ 2
      + cosd(${lat}) * cosd(${table.lat}) * sind((${table.lng} - ${lng}) / 2) ^ 2
  )))
)`;

/** A box that holds every position within `radiusM` of any of `points`. */
export const getBoundingBox = (points, radiusM) => {
  const latitudes = points.map((point) => point.lat);
  const longitudes = points.map((point) => point.lng);
  const latMargin = radiusM / METERS_PER_DEGREE;
  const lngMargin = latMargin / Math.min(...latitudes.map(computeCosine));
  return {
    minLat: Math.min(...latitudes) - latMargin,
    maxLat: Math.max(...latitudes) + latMargin,
    minLng: Math.min(...longitudes) - lngMargin,
    maxLng: Math.max(...longitudes) + lngMargin,
  };
};

/** For a prepared query whose values include the result of `getBoundingBox`. */
export const buildBoundingBoxFilter = (table) =>
  and(
    between(table.lat, sql.placeholder('minLat'), sql.placeholder('maxLat')),
    between(table.lng, sql.placeholder('minLng'), sql.placeholder('maxLng')),
  );
