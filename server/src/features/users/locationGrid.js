import { EARTH_RADIUS_M } from '@guzhi/contract/distance';
import { CITY_CENTER_CELL_ID } from '@guzhi/contract/people';

// Cell ids are stored, so changing a constant here moves every member.
const CELL_SIZE_M = 1000;
const EQUATOR_COLUMN_COUNT = Math.round((2 * Math.PI * EARTH_RADIUS_M) / CELL_SIZE_M);
const ROW_COUNT = EQUATOR_COLUMN_COUNT / 2;
const FIRST_CELL_ID = CITY_CENTER_CELL_ID + 1;

const getRowLatitude = (row) => ((row + 0.5) / ROW_COUNT) * 180 - 90;

// Rows nearer a pole have fewer columns, which keeps a cell's width constant.
const getColumnCount = (row) =>
  Math.round(EQUATOR_COLUMN_COUNT * Math.cos((getRowLatitude(row) * Math.PI) / 180));

const roundCoordinate = (degrees) => Math.round(degrees * 1e5) / 1e5;

export const getCellId = ({ lat, lng }) => {
  const row = Math.min(Math.floor(((lat + 90) / 180) * ROW_COUNT), ROW_COUNT - 1);
  const columnCount = getColumnCount(row);
  const column = Math.floor(((lng + 180) / 360) * columnCount) % columnCount;
  return FIRST_CELL_ID + row * EQUATOR_COLUMN_COUNT + column;
};

/** Returns `{lat, lng}`, or null for CITY_CENTER_CELL_ID, which is not on the grid. */
export const getCellCenter = (cellId) => {
  if (cellId === CITY_CENTER_CELL_ID) return null;
  const row = Math.floor((cellId - FIRST_CELL_ID) / EQUATOR_COLUMN_COUNT);
  const column = (cellId - FIRST_CELL_ID) % EQUATOR_COLUMN_COUNT;
  return {
    lat: roundCoordinate(getRowLatitude(row)),
    lng: roundCoordinate(((column + 0.5) / getColumnCount(row)) * 360 - 180),
  };
};
