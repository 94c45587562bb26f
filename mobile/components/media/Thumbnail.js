import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { colors } from '../../constants/theme';
import { isLongImage } from './mediaFormat';

const FADE_DURATION_MS = 150;

/** Decorative: the control around it carries the label. `style` gives it its size. */
const Thumbnail = ({ media, isFullSize = false, style }) => (
  <Image
    source={isFullSize ? media.url : media.thumbUrl}
    placeholder={media.blurhash && { blurhash: media.blurhash }}
    placeholderContentFit="cover"
    contentPosition={isLongImage(media) ? 'top' : 'center'}
    recyclingKey={media.thumbUrl}
    transition={FADE_DURATION_MS}
    accessibilityLabel=""
    testID="thumbnail"
    style={[styles.image, style]}
  />
);

const styles = StyleSheet.create({
  image: { backgroundColor: colors.input },
});

export default Thumbnail;
