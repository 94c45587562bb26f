import { Image } from 'expo-image';
import { fitContainer } from 'react-native-zoom-toolkit';

import { isLongImage } from './mediaFormat';

/** A photo fitted into `pageSize`. A long image fills the width instead, from its top. */
const ViewerImage = ({ photo, pageSize }) => (
  <Image
    source={photo.url}
    placeholder={photo.thumbUrl}
    placeholderContentFit="contain"
    contentPosition="top"
    // A bitmap reduced to the screen's size would blur when zoomed.
    allowDownscaling={false}
    accessibilityLabel=""
    testID="viewer-image"
    style={isLongImage(photo) ? pageSize : fitContainer(photo.width / photo.height, pageSize)}
  />
);

export default ViewerImage;
