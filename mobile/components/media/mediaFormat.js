// Taller than the screenshot of any phone.
const LONG_IMAGE_RATIO = 2.4;
const MAX_ASPECT_RATIO = 2;

export const isLongImage = ({ width, height }) => height / width > LONG_IMAGE_RATIO;

export const clampAspectRatio = ({ width, height }, minAspectRatio) =>
  Math.min(MAX_ASPECT_RATIO, Math.max(minAspectRatio, width / height));

export const formatDuration = (durationSec) => {
  const totalSeconds = Math.round(durationSec);
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
};
