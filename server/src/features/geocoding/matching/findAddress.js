import { listNeighbouringAddresses } from '../geocodingQueries.js';
import { isSameSite, matchStreet } from './matchStreet.js';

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

/** Returns `{id, lat, lng, isCertain}` for the first of `searches` that has a match. */
export const findAddress = async (db, searches) => {
  for (const search of searches) {
    const results = await Promise.all(
      search.interpretation.houseNumbers.map((number) => matchHouseNumber(db, search, number)),
    );
    const matches = results.filter(Boolean);
    if (matches.length > 0) return combineMatches(matches);
  }
  return undefined;
};
