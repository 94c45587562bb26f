import { computeDistanceM } from '@guzhi/contract/distance';

import { getNameKey } from '../../cities/nameKey.js';

// These checks compare an address row with all that a search holds besides street and number.

/** Points closer than this are taken to be one site. */
export const SITE_RADIUS_M = 250;
const CITY_CORE_RADIUS_M = 10_000;

export const isSameSite = (left, right) => computeDistanceM(left, right) <= SITE_RADIUS_M;

export const isInPostcode = (row, { postcode }) =>
  Boolean(postcode) && (row.postcode === postcode.code || isSameSite(row, postcode));

export const isInLocality = (row, { hints }) =>
  Boolean(hints.localityKey) && [row.cityKey, row.districtKey].includes(hints.localityKey);

export const isInChosenCity = (row, { city, hints }) => {
  if (hints.localityKey) {
    // Toronto's rows name no district, so its alias Scarborough does not contradict them.
    const isCityAlias = city.nameKeys.includes(hints.localityKey);
    return isCityAlias && !row.districtKey && row.cityKey === getNameKey(city.nameEn);
  }
  if (row.cityKey) return city.nameKeys.includes(row.cityKey);
  return computeDistanceM(row, city) <= CITY_CORE_RADIUS_M;
};

const hasPostcodeConflict = (row, search) => {
  const { codes, postcode } = search;
  if (codes.length === 0 || isInPostcode(row, search)) return false;
  if (!postcode || postcode.isPrecise) return true;
  const areaCode = codes.at(-1).code;
  return row.postcode !== null && !row.postcode.startsWith(areaCode);
};

/** True when the row is on a street of the right name in another suburb or city. */
export const isElsewhere = (row, search) => {
  const { city, hints } = search;
  if (isInPostcode(row, search) || isInLocality(row, search)) return false;
  if (hints.localityKey) return hasPostcodeConflict(row, search);
  // "Toronto" can stand for its suburb Markham, but "Markham" never stands for Toronto.
  return hints.hasCityName && city.largerCityKeys.includes(row.cityKey);
};

export const isCertainLocation = (row, search) => {
  if (hasPostcodeConflict(row, search)) return false;
  if (isInPostcode(row, search) || isInLocality(row, search)) return true;
  return isInChosenCity(row, search) && search.hints.unknownWords.length === 0;
};
