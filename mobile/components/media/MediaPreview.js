import { StyleSheet } from 'react-native';

import { radii } from '../../constants/theme';
import InlineVideo from './InlineVideo';
import { clampAspectRatio } from './mediaFormat';
import PhotoButton from './PhotoButton';

/** The first of `media` at full width. `mediaCount` is how many the content has in all. */
const MediaPreview = ({
  media: [firstMedia],
  mediaCount = 1,
  minAspectRatio = 4 / 3,
  isFullSize,
  onPressImage,
}) => {
  if (!firstMedia) return null;

  const style = [styles.frame, { aspectRatio: clampAspectRatio(firstMedia, minAspectRatio) }];
  if (firstMedia.type === 'video') return <InlineVideo media={firstMedia} style={style} />;

  return (
    <PhotoButton
      photo={firstMedia}
      index={0}
      total={mediaCount}
      badgeLabel={mediaCount > 1 ? `+${mediaCount - 1}` : null}
      isFullSize={isFullSize}
      onPress={onPressImage}
      style={style}
    />
  );
};

const styles = StyleSheet.create({
  frame: { width: '100%', overflow: 'hidden', borderRadius: radii.md },
});

export default MediaPreview;
