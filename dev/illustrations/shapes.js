// Every function returns SVG markup. `children` may be nested arrays of markup.

export const CANVAS_WIDTH = 400;
export const CANVAS_HEIGHT = 300;

export const joinMarkup = (children) => [children].flat(Infinity).join('');

export const drawRect = (x, y, width, height, fill, radius = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;

export const drawEllipse = (x, y, radiusX, radiusY, fill) =>
  `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;

export const drawCircle = (x, y, radius, fill) => drawEllipse(x, y, radius, radius, fill);

export const drawPath = (pathData, fill) => `<path d="${pathData}" fill="${fill}"/>`;

export const drawLine = (pathData, color, width) =>
  `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const drawGroup = ({ x = 0, y = 0, angle = 0, scale = 1 }, children) =>
  `<g transform="translate(${x} ${y}) rotate(${angle}) scale(${scale})">${joinMarkup(children)}</g>`;

export const drawRepeated = (count, drawItem) =>
  Array.from({ length: count }, (_, index) => drawItem(index));

/** Arranges `count` items evenly on a circle around the origin. */
export const drawRing = (count, radius, drawItem) =>
  drawRepeated(count, (index) =>
    drawGroup({ angle: (360 * index) / count }, drawGroup({ y: -radius }, drawItem(index))),
  );

/** Fills a full-width band with a vertical gradient through `colors`. */
export const drawGradient = (colors, y = 0, height = CANVAS_HEIGHT) => {
  const id = `gradient${colors.join('').replaceAll('#', '')}`;
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return [
    `<linearGradient id="${id}" x2="0" y2="1">${joinMarkup(stops)}</linearGradient>`,
    drawRect(0, y, CANVAS_WIDTH, height, `url(#${id})`),
  ];
};

export const drawGlow = (x, y, radius, color) => {
  const id = `glow${color.slice(1)}`;
  return [
    `<radialGradient id="${id}"><stop stop-color="${color}"/><stop offset="1" stop-color="${color}" stop-opacity="0"/></radialGradient>`,
    drawCircle(x, y, radius, `url(#${id})`),
  ];
};
