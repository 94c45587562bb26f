import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { useAdapters } from '../../hooks/useAdapters';
import Thumbnail from './Thumbnail';

/** Fills its parent with an item's picture. A video has none until the server has made one. */
const UploadImage = ({ item: { status, file, media } }) => {
  const { draftFiles } = useAdapters();

  if (status !== 'attached' && file.type === 'image') {
    const uri = draftFiles.getFileUri(file.fileName);
    return <Image source={uri} accessibilityLabel="" style={StyleSheet.absoluteFill} />;
  }
  return media && <Thumbnail media={media} style={StyleSheet.absoluteFill} />;
};

export default UploadImage;
