import { computeDistanceM } from '@guzhi/contract/distance';

import { NO_HOUSE_NUMBER } from '../parsing/houseNumber.js';
import { findMinimum } from './findMinimum.js';

const MAX_INTERPOLATION_SPAN_M = 2000;
const MAX_NEAREST_NUMBER_GAP = 50;

// The two sides of a street can be numbered out of step, so the other side counts as further.
const OPPOSITE_SIDE_PENALTY = 20;

const getNumberGap = (row, { value }) =>
  Math.max(row.firstNumber - value, value - row.lastNumber, 0);

const isSameSide = (row, { value }) =>
  row.firstNumber % 2 === value % 2 || row.lastNumber % 2 === value % 2;

const getNumberCost = (row, houseNumber) =>
  getNumberGap(row, houseNumber) + (isSameSide(row, houseNumber) ? 0 : OPPOSITE_SIDE_PENALTY);

export const hasHouseNumber = (row, houseNumber) =>
  houseNumber !== NO_HOUSE_NUMBER &&
  getNumberCost(row, houseNumber) === 0 &&
  row.numberSuffix === houseNumber.suffix;

const interpolatePosition = ({ lower, upper }, { value }) => {
  const fraction = (value - lower.lastNumber) / (upper.firstNumber - lower.lastNumber);
  return {
    id: lower.id,
    lat: lower.lat + (upper.lat - lower.lat) * fraction,
    lng: lower.lng + (upper.lng - lower.lng) * fraction,
  };
};

const interpolateNumber = (rows, houseNumber) => {
  const upperRows = rows.filter((row) => row.firstNumber > houseNumber.value);
  const pairs = rows
    .filter((row) => row.lastNumber < houseNumber.value)
    .flatMap((lower) => upperRows.map((upper) => ({ lower, upper })))
    .filter(({ lower, upper }) => computeDistanceM(lower, upper) <= MAX_INTERPOLATION_SPAN_M);
  const closestPair = findMinimum(
    pairs,
    ({ lower, upper }) => getNumberCost(lower, houseNumber) + getNumberCost(upper, houseNumber),
  );
  return closestPair && interpolatePosition(closestPair, houseNumber);
};

const findNearestNumber = (rows, houseNumber) =>
  findMinimum(
    rows.filter((row) => getNumberGap(row, houseNumber) <= MAX_NEAREST_NUMBER_GAP),
    (row) => getNumberCost(row, houseNumber),
  );

/**
 * Returns `{id, lat, lng}` for a house number among the `rows` of a street, or undefined when the
 * number is far from every known one. Among equal rows, the nearest to `origin` wins.
 */
export const locateNumber = (rows, houseNumber, origin) => {
  const findNearestRow = (candidates) =>
    findMinimum(candidates, (row) => computeDistanceM(row, origin));
  if (houseNumber === NO_HOUSE_NUMBER) return findNearestRow(rows);

  const numberedRows = rows.filter((row) => row.firstNumber !== NO_HOUSE_NUMBER.value);
  return (
    findNearestRow(numberedRows.filter((row) => hasHouseNumber(row, houseNumber))) ??
    findNearestRow(numberedRows.filter((row) => getNumberCost(row, houseNumber) === 0)) ??
    interpolateNumber(numberedRows, houseNumber) ??
    findNearestNumber(numberedRows, houseNumber)
  );
};
