export const EARTH_RADIUS_M = 6_371_000;

const toRadians = (degrees) => (degrees * Math.PI) / 180;
const computeHaversine = (degrees) => Math.sin(toRadians(degrees) / 2) ** 2;

/** The great-circle distance between two `{lat, lng}` positions. */
export const computeDistanceM = (from, to) => {
  const cosineProduct = Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat));
  const haversine =
    computeHaversine(to.lat - from.lat) + cosineProduct * computeHaversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
};
