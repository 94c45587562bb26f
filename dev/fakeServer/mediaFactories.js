import { createId } from './records.js';

const MEDIA_BASE_URL = 'https://api.guzhi.test/media';

export const buildImage = ({ id = createId(), ...fields } = {}) => ({
  id,
  type: 'image',
  url: `${MEDIA_BASE_URL}/${id}.jpg`,
  thumbUrl: `${MEDIA_BASE_URL}/${id}-thumbnail.jpg`,
  blurhash: 'LEHV6nWB2yk8pyo0adR*.7kCMdnj',
  durationSec: null,
  width: 1280,
  height: 720,
  ...fields,
});

export const buildVideo = ({ id = createId(), ...fields } = {}) =>
  buildImage({
    id,
    type: 'video',
    url: `${MEDIA_BASE_URL}/${id}.mp4`,
    durationSec: 120,
    ...fields,
  });

/** A result of the `mediaPicker` adapter. */
export const buildPickedImage = ({ name = 'photo.jpg', ...fields } = {}) => ({
  type: 'image',
  uri: `file:///cache/${name}`,
  name,
  mimeType: 'image/jpeg',
  width: 1280,
  height: 720,
  byteCount: 200_000,
  durationMs: null,
  ...fields,
});

export const buildPickedVideo = (fields) =>
  buildPickedImage({
    type: 'video',
    name: 'video.mp4',
    mimeType: 'video/mp4',
    durationMs: 120_000,
    ...fields,
  });
