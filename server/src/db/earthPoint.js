import { sql } from 'drizzle-orm';
import { customType } from 'drizzle-orm/pg-core';

const EARTH_RADIUS_METERS = sql.raw('6371000');

export const defineCube = customType({ dataType: () => 'cube' });

/**
 * A position as a 3D point in metres. The straight line between two points (`<->`) orders as the
 * distance along the surface does, at every latitude and across the antimeridian.
 */
export const buildEarthPoint = (lat, lng) => sql`cube(array[
  ${EARTH_RADIUS_METERS} * cosd(${lat}) * cosd(${lng}),
  ${EARTH_RADIUS_METERS} * cosd(${lat}) * sind(${lng}),
  ${EARTH_RADIUS_METERS} * sind(${lat})
])`;
