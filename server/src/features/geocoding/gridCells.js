import { getBoundingBox } from '../../geometry.js';

/** The geocoder searches this far from the centre of the chosen city. */
const CITY_SEARCH_RADIUS_M = 50_000;

export const getCityBoundingBox = (city) => getBoundingBox([city], CITY_SEARCH_RADIUS_M);

/** The number of a 1° square. It leads the address index, so other regions cost a search nothing. */
export const getGridCell = ({ lat, lng }) => Math.floor(lat + 90) * 360 + Math.floor(lng + 180);

export const listGridCells = ({ minLat, maxLat, minLng, maxLng }) => {
  const gridCells = [];
  for (let lat = Math.floor(minLat); lat <= maxLat; lat += 1) {
    for (let lng = Math.floor(minLng); lng <= maxLng; lng += 1) {
      gridCells.push(getGridCell({ lat, lng }));
    }
  }
  return gridCells;
};
