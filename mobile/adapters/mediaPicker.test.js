import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { mediaPicker } from './mediaPicker';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', WEBP: 'webp' },
}));

const PICKED_URI = 'file:///picked';
const JPEG_URI = 'file:///converted.jpeg';
const WEBP_URI = 'file:///converted.webp';

/** Like the native context, derives the height from a new width. */
const createManipulatorContext = (sourceSize) => {
  let size = sourceSize;
  return {
    resize({ width }) {
      size = { width, height: (width * sourceSize.height) / sourceSize.width };
    },
    renderAsync: async () => ({
      saveAsync: async ({ format }) => ({ uri: `file:///converted.${format}`, ...size }),
      release() {},
    }),
    release() {},
  };
};

const mockPickedAsset = ({ byteCount = 5_000_000, width = 800, height = 600, ...asset }) => {
  const files = {
    [PICKED_URI]: { name: 'picked', size: byteCount },
    [JPEG_URI]: { name: 'converted.jpeg', size: 400_000 },
    [WEBP_URI]: { name: 'converted.webp', size: 300_000 },
  };
  File.mockImplementation((uri) => files[uri]);
  ImageManipulator.manipulate.mockReturnValue(createManipulatorContext({ width, height }));
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: PICKED_URI, width, height, ...asset }],
  });
};

const pickImage = async (asset) => {
  mockPickedAsset(asset);
  const [image] = await mediaPicker.pickImages({ limit: 9 });
  return image;
};

const pickVideo = (asset) => {
  mockPickedAsset(asset);
  return mediaPicker.pickVideo();
};

beforeEach(() => launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null }));

describe('pickImages', () => {
  test('returns no files when the user cancels', async () => {
    expect(await mediaPicker.pickImages({ limit: 9 })).toEqual([]);
  });

  test('passes the limit to the picker', async () => {
    await mediaPicker.pickImages({ limit: 4 });

    expect(launchImageLibraryAsync.mock.lastCall[0]).toMatchObject({
      allowsMultipleSelection: true,
      selectionLimit: 4,
    });
  });

  test('converts a small HEIC photo to JPEG', async () => {
    expect(await pickImage({ mimeType: 'image/heic', byteCount: 90_000 })).toEqual({
      type: 'image',
      uri: JPEG_URI,
      name: 'converted.jpeg',
      mimeType: 'image/jpeg',
      width: 800,
      height: 600,
      byteCount: 400_000,
      durationMs: null,
    });
  });

  test.each(['image/png', 'image/webp', 'image/avif'])(
    'converts a large %s to WebP, which keeps transparency',
    async (mimeType) => {
      expect(await pickImage({ mimeType })).toMatchObject({
        uri: WEBP_URI,
        mimeType: 'image/webp',
      });
    },
  );

  test('leaves a small PNG unconverted', async () => {
    const image = await pickImage({ mimeType: 'image/png', byteCount: 90_000 });

    expect(image).toMatchObject({ uri: PICKED_URI, mimeType: 'image/png' });
  });

  test('leaves a 5 MB GIF unconverted', async () => {
    const image = await pickImage({ mimeType: 'image/gif', byteCount: 5_000_000 });

    expect(image.uri).toBe(PICKED_URI);
  });

  test('reduces a large photo to a short side of 1600 pixels', async () => {
    const image = await pickImage({ mimeType: 'image/jpeg', width: 6000, height: 4000 });

    expect(image).toMatchObject({ width: 2400, height: 1600 });
  });

  test('keeps the dimensions of a 1080 × 12000 screenshot', async () => {
    const image = await pickImage({ mimeType: 'image/png', width: 1080, height: 12000 });

    expect(image).toMatchObject({ uri: WEBP_URI, width: 1080, height: 12000 });
  });

  test('reduces a long side that WebP cannot encode', async () => {
    const image = await pickImage({ mimeType: 'image/png', width: 1080, height: 20000 });

    expect(image).toMatchObject({ width: 864, height: 16000 });
  });

  test.each([0, -1])('does not resize an image whose dimensions are unknown (%i)', async (size) => {
    const image = await pickImage({ mimeType: 'image/avif', width: size, height: size });

    expect(image).toMatchObject({ width: size, height: size });
  });
});

describe('pickVideo', () => {
  test('returns null when the user cancels', async () => {
    expect(await mediaPicker.pickVideo()).toBeNull();
  });

  test('allows a download from iCloud', async () => {
    await mediaPicker.pickVideo();

    expect(launchImageLibraryAsync.mock.lastCall[0].shouldDownloadFromNetwork).toBe(true);
  });

  test.each([
    [180000.4, 180000],
    [0, null],
    [undefined, null],
  ])('maps duration %p to durationMs %p', async (duration, expectedDurationMs) => {
    expect(await pickVideo({ duration })).toMatchObject({ durationMs: expectedDurationMs });
  });

  test('reads byteCount from the file when fileSize is missing', async () => {
    expect(await pickVideo({ byteCount: 1234, fileSize: null })).toMatchObject({ byteCount: 1234 });
  });

  test('sets a generic MIME type when the picker gives none', async () => {
    const video = await pickVideo({ mimeType: null });

    expect(video.mimeType).toBe('application/octet-stream');
  });
});
