import { computeDistanceM } from '@guzhi/contract/distance';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getCellCenter, getCellId } from './locationGrid.js';

const HALF_DIAGONAL_M = 710;
const MAX_INT32 = 2 ** 31 - 1;

const generateDegrees = (min, max) =>
  fc.integer({ min: min * 1e6, max: max * 1e6 }).map((microdegrees) => microdegrees / 1e6);

const generatePosition = (latRange, lngRange) =>
  fc.record({ lat: generateDegrees(...latRange), lng: generateDegrees(...lngRange) });

const assertProperty = (arbitrary, check) =>
  fc.assert(fc.property(arbitrary, check), { seed: 20270108, numRuns: 300 });

const snapPosition = (position) => getCellCenter(getCellId(position));

const movePosition = ({ lat, lng }, { northKm = 0, eastKm = 0 }) => {
  const degreesPerKm = 1 / 111.195;
  const movedLng = lng + (eastKm * degreesPerKm) / Math.cos((lat * Math.PI) / 180);
  return { lat: lat + northKm * degreesPerKm, lng: movedLng > 180 ? movedLng - 360 : movedLng };
};

describe.each([
  ['around Singapore', generatePosition([1, 2], [103, 104])],
  ['around Tromsø', generatePosition([69, 70], [18, 19])],
  ['west of the date line', generatePosition([-55, 70], [179.96875, 180])],
  ['east of the date line', generatePosition([-55, 70], [-180, -179.96875])],
  ['at any inhabited latitude', generatePosition([-55, 79], [-180, 180])],
])('the grid %s', (_, positions) => {
  it('snaps a position by at most half a cell diagonal', () => {
    assertProperty(positions, (position) => {
      expect(computeDistanceM(position, snapPosition(position))).toBeLessThan(HALF_DIAGONAL_M);
    });
  });

  it.each([{ northKm: 1 }, { eastKm: 1 }])('has the next cell centre 1 km away at %j', (offset) => {
    assertProperty(positions.map(snapPosition), (center) => {
      const nextCenter = snapPosition(movePosition(center, offset));
      // Rows are not aligned with each other, so the height is measured along the meridian.
      const lng = offset.northKm ? center.lng : nextCenter.lng;

      expect(computeDistanceM(center, { ...nextCenter, lng })).toBeCloseTo(1000, -1);
    });
  });

  it('gives one id to every position within 490 m of a centre on both axes', () => {
    const offsetsKm = fc.integer({ min: -490, max: 490 }).map((meters) => meters / 1000);
    const samples = fc.record({ position: positions, northKm: offsetsKm, eastKm: offsetsKm });

    assertProperty(samples, ({ position, ...offset }) => {
      expect(getCellId(movePosition(snapPosition(position), offset))).toBe(getCellId(position));
    });
  });
});

describe('getCellId', () => {
  it('gives longitudes 180 and -180 the same id', () => {
    expect(getCellId({ lat: -16.8, lng: 180 })).toBe(getCellId({ lat: -16.8, lng: -180 }));
  });

  it.each([-90, 90])('returns a positive int32 at latitude %i', (lat) => {
    expect(getCellId({ lat, lng: -180 })).toSatisfy(
      (id) => Number.isInteger(id) && id > 0 && id <= MAX_INT32,
    );
  });
});
