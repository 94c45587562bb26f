import { EARTH_RADIUS_M } from '@guzhi/contract/distance';
import { sql } from 'drizzle-orm';
import { customType } from 'drizzle-orm/pg-core';

const RADIUS = sql.raw(String(EARTH_RADIUS_M));

export const defineCube = customType({ dataType: () => 'cube' });

/**
 * A position as a 3D point in metres. The straight line between two points (`<->`) orders as the
 * distance along the surface does, at every latitude and across the antimeridian.
 */
export const buildEarthPoint = (lat, lng) => sql`cube(array[
  ${RADIUS} * cosd(${lat}) * cosd(${lng}),
  ${RADIUS} * cosd(${lat}) * sind(${lng}),
  ${RADIUS} * sind(${lat})
])`;
