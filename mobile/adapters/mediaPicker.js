import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { convertImage, needsConversion } from './imageConversion';

const describeAsset = (type, { uri, mimeType, width, height, duration }) => {
  // The picker's own `fileName` and `fileSize` can be missing.
  const { name, size } = new File(uri);
  return {
    type,
    uri,
    name,
    // Android refuses a multipart file without a content type.
    mimeType: mimeType ?? 'application/octet-stream',
    width,
    height,
    byteCount: size,
    durationMs: duration ? Math.round(duration) : null,
  };
};

const prepareImage = async (asset) => {
  const image = describeAsset('image', asset);
  return needsConversion(image) ? describeAsset('image', await convertImage(image)) : image;
};

// Both systems run the picker outside the app, so it needs no photo library permission.
export const mediaPicker = {
  async pickImages({ limit }) {
    const { canceled, assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      orderedSelection: true,
    });
    if (canceled) return [];

    // In sequence, because a decoded 48-megapixel photo takes 190 MB.
    const images = [];
    for (const asset of assets) images.push(await prepareImage(asset));
    return images;
  },

  async pickVideo() {
    const { canceled, assets } = await launchImageLibraryAsync({
      mediaTypes: ['videos'],
      shouldDownloadFromNetwork: true,
    });
    return canceled ? null : describeAsset('video', assets[0]);
  },
};
