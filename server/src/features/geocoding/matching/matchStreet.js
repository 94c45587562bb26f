import { computeDistanceM } from '@guzhi/contract/distance';

import { NO_HOUSE_NUMBER } from '../parsing/houseNumber.js';
import { hasHouseNumber, locateNumber } from './locateNumber.js';
import {
  isCertainLocation,
  isElsewhere,
  isInChosenCity,
  isInLocality,
  isInPostcode,
  isSameSite,
  SITE_RADIUS_M,
} from './locationChecks.js';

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

// The data can be sparse, so another street of this name counts even when it lacks the number.
const hasAlternativeSite = (match, rows, houseNumber) => {
  const distantRows = rows.filter((row) => !isSameSite(row, match));
  const alternative = locateNumber(distantRows, houseNumber, match);
  return Boolean(alternative) && computeDistanceM(alternative, match) > 2 * SITE_RADIUS_M;
};

const listStreetRows = (rows, houseNumber, search) => {
  // With no number, "Toronto" must not match Toronto St.
  const isMatch = houseNumber === NO_HOUSE_NUMBER ? isSameStreet : isCompatibleStreet;
  return rows.filter(
    (row) => isMatch(row, search.interpretation.street) && !isElsewhere(row, search),
  );
};

/** The rows to try in turn, each group with the rows in which an alternative site would count. */
const listRowGroups = (streetRows, search) => {
  const filterRows = (isLocated) => streetRows.filter((row) => isLocated(row, search));
  const postcodeRows = filterRows(isInPostcode);
  const localityRows = filterRows(isInLocality);
  return [
    { candidates: postcodeRows, alternatives: postcodeRows },
    { candidates: localityRows, alternatives: localityRows },
    // A city's name can also mean its suburbs, so it rules out no other site.
    { candidates: filterRows(isInChosenCity), alternatives: streetRows },
    { candidates: streetRows, alternatives: streetRows },
  ];
};

/**
 * Returns `{id, lat, lng, isCertain}` for one house number on the search's street, or undefined.
 * A match is certain when the number exists, the street and the location agree with the address,
 * and no other site could be meant.
 */
export const matchStreet = (rows, houseNumber, search) => {
  const { street } = search.interpretation;
  const streetRows = listStreetRows(rows, houseNumber, search);

  for (const { candidates, alternatives } of listRowGroups(streetRows, search)) {
    const position = locateNumber(candidates, houseNumber, search.postcode ?? search.city);
    if (!position) continue;

    const exactRows = streetRows.filter(
      (row) => hasHouseNumber(row, houseNumber) && isSameSite(row, position),
    );
    const certainRow = exactRows.find(
      (row) =>
        isCertainStreet(row, street, alternatives) &&
        isCertainLocation(row, search) &&
        !hasAlternativeSite(row, alternatives, houseNumber),
    );
    const { id, lat, lng } = certainRow ?? exactRows[0] ?? position;
    return { id, lat, lng, isCertain: Boolean(certainRow) };
  }
  return undefined;
};
