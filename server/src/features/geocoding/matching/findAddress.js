import { listNeighbouringAddresses } from '../geocodingQueries.js';
import { isSameSite } from './locationChecks.js';
import { matchStreet } from './matchStreet.js';

// 12-14 has several possible numbers. The match is certain only if they all lead to one site.
const combineMatches = (matches) => {
  const [likeliest] = matches;
  if (matches.some((match) => !isSameSite(match, likeliest))) {
    return { ...likeliest, isCertain: false };
  }
  return matches.find((match) => match.isCertain) ?? likeliest;
};

const matchHouseNumber = async (db, search, houseNumber) => {
  const rows = await listNeighbouringAddresses(db, {
    streetName: search.interpretation.street.name,
    houseNumber: houseNumber.value,
    boundingBox: search.boundingBox,
  });
  return matchStreet(rows, houseNumber, search);
};

const matchSearch = async (db, search) => {
  const matches = await Promise.all(
    search.interpretation.houseNumbers.map((number) => matchHouseNumber(db, search, number)),
  );
  return combineMatches(matches.filter(Boolean));
};

/**
 * Returns `{id, lat, lng, isCertain}` or undefined. The first search with a match decides the site.
 * A later one can confirm it: "Errol St North, Melbourne" is also "Errol St, North Melbourne".
 */
export const findAddress = async (db, searches) => {
  let firstMatch;
  for (const search of searches) {
    const match = await matchSearch(db, search);
    firstMatch ??= match;
    if (match?.isCertain && isSameSite(match, firstMatch)) return match;
  }
  return firstMatch;
};
