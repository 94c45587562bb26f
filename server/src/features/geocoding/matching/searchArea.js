import { computeDistanceM } from '@guzhi/contract/distance';

import { getBoundingBox } from '../../../geometry.js';
import { listCityPositions } from '../geocodingQueries.js';
import { getCityBoundingBox } from '../gridCells.js';
import { findMinimum } from './findMinimum.js';
import { listPhraseKeys } from './localityHints.js';

const PRECISE_POSTCODE_RADIUS_M = 1000;
const AREA_POSTCODE_RADIUS_M = 8000;
const LOCALITY_RADIUS_M = 3000;
const NAMED_CITY_RADIUS_M = 10_000;

const intersectBoxes = (left, right) => ({
  minLat: Math.max(left.minLat, right.minLat),
  maxLat: Math.min(left.maxLat, right.maxLat),
  minLng: Math.max(left.minLng, right.minLng),
  maxLng: Math.min(left.maxLng, right.maxLng),
});

const listOtherCities = (db, city, { leadingSegments }, { hasCityName, unknownWords }) => {
  const nameKeys = [
    ...leadingSegments.map((words) => words.join('')),
    ...listPhraseKeys([unknownWords]),
  ].filter((key) => !city.nameKeys.includes(key));
  return hasCityName || nameKeys.length === 0 ? [] : listCityPositions(db, nameKeys);
};

/**
 * The bounding box in which the address can lie, from its postcode, its locality or another city
 * that it names. The box is empty when that city is far from the chosen one.
 */
export const findSearchArea = async (db, { city, postcode, interpretation, hints }) => {
  if (postcode) {
    const radiusM = postcode.isPrecise ? PRECISE_POSTCODE_RADIUS_M : AREA_POSTCODE_RADIUS_M;
    return getBoundingBox(postcode.points, radiusM);
  }
  if (hints.localityKey) return getBoundingBox(hints.localityPoints, LOCALITY_RADIUS_M);

  const otherCities = await listOtherCities(db, city, interpretation, hints);
  const cityBox = getCityBoundingBox(city);
  if (otherCities.length === 0) return cityBox;
  const otherCity = findMinimum(otherCities, (position) => computeDistanceM(position, city));
  return intersectBoxes(cityBox, getBoundingBox([otherCity], NAMED_CITY_RADIUS_M));
};
