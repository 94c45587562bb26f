import { computeDistanceM } from '@guzhi/contract/distance';

import { getNameKey } from '../../cities/nameKey.js';
import { NO_HOUSE_NUMBER } from '../parsing/houseNumber.js';
import { hasHouseNumber, locateNumber } from './locateNumber.js';

/** Points closer than this are taken to be one site. */
const SITE_RADIUS_M = 250;
const CITY_CORE_RADIUS_M = 10_000;

export const isSameSite = (left, right) => computeDistanceM(left, right) <= SITE_RADIUS_M;

const isSameStreet = (row, street) =>
  row.streetType === street.type && row.streetDirection === street.direction;

// Either side can omit the type or the direction, but Queen St E never matches Queen St W.
const isCompatibleStreet = (row, street) =>
  (!row.streetType || !street.type || row.streetType === street.type) &&
  (!row.streetDirection || !street.direction || row.streetDirection === street.direction);

// An omitted type leaves no doubt when all rows of that name have the same type.
const isCertainStreet = (row, street, rows) =>
  isSameStreet(row, street) ||
  (!street.type &&
    row.streetDirection === street.direction &&
    rows.every((other) => !other.streetType || other.streetType === row.streetType));

const hasLocality = (row, nameKey) => row.cityKey === nameKey || row.districtKey === nameKey;

const isInPostcode = (row, { postcode }) =>
  Boolean(postcode) && (row.postcode === postcode.code || isSameSite(row, postcode));

const hasOtherPostcode = (row, { codes, postcode }) =>
  postcode?.isPrecise ||
  (codes.length > 0 && row.postcode !== null && !row.postcode.startsWith(codes.at(-1).code));

const isInLocality = (row, { hints }) =>
  Boolean(hints.localityKey) && hasLocality(row, hints.localityKey);

const isInChosenCity = (row, { city, hints }) => {
  // Toronto's rows name no district, so its alias Scarborough does not contradict them.
  const isCityAlias = city.nameKeys.includes(hints.localityKey) && !row.districtKey;
  if (hints.localityKey) return isCityAlias && row.cityKey === getNameKey(city.nameEn);
  return row.cityKey
    ? city.nameKeys.includes(row.cityKey)
    : computeDistanceM(row, city) <= CITY_CORE_RADIUS_M;
};

const isElsewhere = (row, search) =>
  Boolean(search.hints.localityKey) &&
  hasOtherPostcode(row, search) &&
  !isInPostcode(row, search) &&
  !isInLocality(row, search);

/** Each check ties a row to the address by something other than its street, the strongest first. */
const LOCATION_CHECKS = [isInPostcode, isInLocality, isInChosenCity];

const isCertainLocation = (row, search) =>
  isInPostcode(row, search) ||
  (!hasOtherPostcode(row, search) &&
    (isInLocality(row, search) ||
      (isInChosenCity(row, search) && search.hints.unknownWords.length === 0)));

// The data can be sparse, so another street of this name counts even when it lacks the number.
const hasAlternativeSite = (match, rows, houseNumber) => {
  const distantRows = rows.filter((row) => !isSameSite(row, match));
  const alternative = locateNumber(distantRows, houseNumber, match);
  return Boolean(alternative) && computeDistanceM(alternative, match) > 2 * SITE_RADIUS_M;
};

const listStreetRows = (rows, street, houseNumber) => {
  const namedRows = rows.filter((row) => row.streetName === street.name);
  // With no number, "Toronto" must not match Toronto St.
  const isMatch = houseNumber === NO_HOUSE_NUMBER ? isSameStreet : isCompatibleStreet;
  return namedRows.filter((row) => isMatch(row, street));
};

/**
 * Returns `{id, lat, lng, isCertain}` for one house number on the search's street, or undefined.
 * A match is certain when the number exists, the street and the location agree with the address,
 * and no other site could be meant.
 */
export const matchStreet = (rows, houseNumber, search) => {
  const { street } = search.interpretation;
  const streetRows = listStreetRows(rows, street, houseNumber).filter(
    (row) => !isElsewhere(row, search),
  );
  const rowGroups = [
    ...LOCATION_CHECKS.map((isLocated) => streetRows.filter((row) => isLocated(row, search))),
    streetRows,
  ];

  for (const groupRows of rowGroups) {
    const position = locateNumber(groupRows, houseNumber, search.postcode ?? search.city);
    if (!position) continue;

    const exactRows = streetRows.filter(
      (row) => hasHouseNumber(row, houseNumber) && isSameSite(row, position),
    );
    const certainRow = exactRows.find(
      (row) =>
        isCertainStreet(row, street, groupRows) &&
        isCertainLocation(row, search) &&
        !hasAlternativeSite(row, groupRows, houseNumber),
    );
    const { id, lat, lng } = certainRow ?? exactRows[0] ?? position;
    return { id, lat, lng, isCertain: Boolean(certainRow) };
  }
  return undefined;
};
