import { requireSuccess } from '@guzhi/dev/apiClient.js';
import { decode } from 'blurhash';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { createTestUser } from '../../../test/factories.js';
import {
  drawImage,
  fetchFile,
  getStrongestChannel,
  uploadFile,
} from '../../../test/mediaFactories.js';
import { startTestServer } from '../../../test/testServer.js';

const server = await startTestServer();
const uploader = await createTestUser(server);

const uploadImage = async (image, fileOptions) => {
  const media = await requireSuccess(uploadFile(uploader, await image.toBuffer(), fileOptions));
  const { bytes } = await fetchFile(server, media.url);
  const { bytes: thumbnailBytes } = await fetchFile(server, media.thumbUrl);
  return { media, bytes, thumbnailBytes };
};

const readMetadata = (bytes) => sharp(bytes).metadata();

const drawAnimation = async (frameCount, size) => {
  const frames = await Promise.all(
    ['red', 'blue'].map((background) =>
      drawImage({ ...size, background })
        .png()
        .toBuffer(),
    ),
  );
  const sequence = Array.from({ length: frameCount }, (_, index) => frames[index % 2]);
  return sharp(sequence, { join: { animated: true } });
};

test.each(['jpeg', 'png', 'webp', 'gif'])('converts a %s image to JPEG', async (format) => {
  const { media, bytes } = await uploadImage(drawImage().toFormat(format));

  expect(media).toMatchObject({ type: 'image', width: 64, height: 48, durationSec: null });
  expect(await readMetadata(bytes)).toMatchObject({ format: 'jpeg', width: 64, height: 48 });
});

test('detects the type from the bytes, not from the name or MIME type', async () => {
  const { media } = await uploadImage(drawImage().png(), { name: 'clip.mp4', type: 'video/mp4' });

  expect(media.type).toBe('image');
});

test('removes the EXIF and XMP location from the image and its thumbnail', async () => {
  const photo = drawImage()
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '43/1 39/1 0/1' } })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">GPSLatitude 43,39N</x:xmpmeta>')
    .jpeg();

  const { bytes, thumbnailBytes } = await uploadImage(photo);

  const listFields = async (file) => Object.keys(await readMetadata(file));
  expect(await listFields(await photo.toBuffer())).toEqual(expect.arrayContaining(['exif', 'xmp']));
  for (const file of [bytes, thumbnailBytes]) {
    expect(await listFields(file)).not.toContain('exif');
    expect(await listFields(file)).not.toContain('xmp');
  }
});

test('turns a photo with an orientation flag upright', async () => {
  const sidewaysPhoto = drawImage({ width: 100, height: 100 })
    .extend({ right: 100, background: 'blue' })
    .withMetadata({ orientation: 6 });

  const { media, bytes, thumbnailBytes } = await uploadImage(sidewaysPhoto.jpeg());

  expect(media).toMatchObject({ width: 100, height: 200 });
  for (const file of [bytes, thumbnailBytes]) {
    expect(await getStrongestChannel(file, { left: 90, top: 10 })).toBe('red');
    expect(await getStrongestChannel(file, { left: 10, top: 190 })).toBe('blue');
  }
});

test.each([
  ['a camera photo', [4032, 3024], [1920, 1440]],
  ['a long screenshot', [1080, 12_000], [1080, 12_000]],
  ['a one-pixel line', [20_000, 1], [16_000, 1]],
])('stores %s of %j as %j', async (_, [width, height], [expectedWidth, expectedHeight]) => {
  const { media, bytes } = await uploadImage(drawImage({ width, height }).jpeg());

  const expectedSize = { width: expectedWidth, height: expectedHeight };
  expect(media).toMatchObject(expectedSize);
  expect(await readMetadata(bytes)).toMatchObject(expectedSize);
});

test('accepts a progressive JPEG of 48 megapixels', async () => {
  const photo = drawImage({ width: 8000, height: 6000 }).jpeg({ progressive: true });

  expect((await uploadImage(photo)).media).toMatchObject({ width: 1920, height: 1440 });
});

test('crops the thumbnail of a long screenshot from its top', async () => {
  const screenshot = drawImage({ width: 200, height: 400 }).extend({
    bottom: 2000,
    background: 'blue',
  });

  const { thumbnailBytes } = await uploadImage(screenshot.png());

  expect(await readMetadata(thumbnailBytes)).toMatchObject({ width: 200, height: 400 });
  expect(await getStrongestChannel(thumbnailBytes, { left: 100, top: 390 })).toBe('red');
});

test('keeps the thumbnail of a noisy image under 50 KB', async () => {
  const noise = { type: 'gaussian', mean: 128, sigma: 200 };
  const image = sharp({ create: { width: 480, height: 480, channels: 3, noise } });

  const { thumbnailBytes } = await uploadImage(image.png());

  expect(thumbnailBytes.length).toBeLessThan(50_000);
});

test('returns a blurhash with the colour of the image', async () => {
  const { media } = await uploadImage(drawImage({ background: 'blue' }).png());

  const [red, green, blue] = decode(media.blurhash, 1, 1);
  expect(blue - Math.max(red, green)).toBeGreaterThan(240);
});

test('puts a transparent image on white', async () => {
  const { bytes } = await uploadImage(drawImage({ background: 'transparent' }).png());

  expect(new Set(await sharp(bytes).raw().toBuffer())).toEqual(new Set([255]));
});

test.each(['gif', 'webp'])('keeps the frames of an animated %s', async (format) => {
  const { media, bytes } = await uploadImage((await drawAnimation(3)).toFormat(format));

  expect(media).toMatchObject({ width: 64, height: 48 });
  expect(await readMetadata(bytes)).toMatchObject({ format: 'webp', pages: 3, height: 48 });
});

test('keeps only the first frame of an animation of over 500 frames', async () => {
  const { bytes } = await uploadImage((await drawAnimation(501, { width: 4, height: 4 })).gif());

  expect(await readMetadata(bytes)).toMatchObject({ format: 'jpeg', height: 4 });
});
