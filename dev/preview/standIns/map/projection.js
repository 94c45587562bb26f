// Web Mercator with Mapbox's tile size, so that a zoom level shows the same area as on a phone.
const TILE_SIZE = 512;
const RADIANS_PER_DEGREE = Math.PI / 180;

const getPixelsPerRadian = (zoom) => (TILE_SIZE * 2 ** zoom) / (2 * Math.PI);

/** Returns the offset in pixels of a position from latitude 0, longitude 0; y grows southward. */
const projectPosition = ({ lat, lng }, zoom) => ({
  x: getPixelsPerRadian(zoom) * lng * RADIANS_PER_DEGREE,
  y: -getPixelsPerRadian(zoom) * Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)),
});

const unprojectPoint = ({ x, y }, zoom) => ({
  lat: Math.atan(Math.sinh(-y / getPixelsPerRadian(zoom))) / RADIANS_PER_DEGREE,
  lng: x / getPixelsPerRadian(zoom) / RADIANS_PER_DEGREE,
});

/** Converts between positions and pixels from the top left corner of a map view. */
export const createViewport = ({ center, zoom, width, height }) => {
  const centerPoint = projectPosition(center, zoom);
  const origin = { x: centerPoint.x - width / 2, y: centerPoint.y - height / 2 };

  const toPoint = (position) => {
    const { x, y } = projectPosition(position, zoom);
    return { x: x - origin.x, y: y - origin.y };
  };

  return {
    origin,
    toPoint,
    toPosition: ({ x, y }) => unprojectPoint({ x: x + origin.x, y: y + origin.y }, zoom),
    projectVisibleItems: (items) =>
      items
        .map((item) => ({ ...item, ...toPoint(item) }))
        .filter(({ x, y }) => x >= 0 && x <= width && y >= 0 && y <= height),
  };
};
