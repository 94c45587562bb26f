/** Scales a size down, never up, to both limits. Each side is rounded to a multiple of `step`. */
export const fitSize = (
  { width, height },
  { maxLongSide, maxShortSide = maxLongSide, step = 1 },
) => {
  const scale = Math.min(
    1,
    maxLongSide / Math.max(width, height),
    maxShortSide / Math.min(width, height),
  );
  const scaleSide = (side) => Math.max(1, Math.round((side * scale) / step)) * step;
  return { width: scaleSide(width), height: scaleSide(height) };
};
