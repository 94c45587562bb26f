import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes } from '../../constants/theme';
import Icon from '../Icon';
import Touchable from '../Touchable';
import MediaBadge from './MediaBadge';
import { formatDuration } from './mediaFormat';
import Thumbnail from './Thumbnail';
import VideoPlayer from './VideoPlayer';

/** Shows the thumbnail, and loads the video only after a tap. */
const InlineVideo = ({ media, style }) => {
  const { t } = useTranslation();
  // A copy, so that a refetch that brings the transcoded URL does not restart playback.
  const [playingMedia, setPlayingMedia] = useState(null);
  const stopPlayback = useCallback(() => setPlayingMedia(null), []);

  const isRecycled = playingMedia !== null && playingMedia.id !== media.id;
  if (isRecycled) stopPlayback();

  return (
    <View style={[styles.frame, style]}>
      {playingMedia ? (
        <VideoPlayer media={playingMedia} onStop={stopPlayback} />
      ) : (
        <Touchable
          aria-label={t('media.playVideo')}
          onPress={() => setPlayingMedia(media)}
          style={[StyleSheet.absoluteFill, styles.poster]}
        >
          <Thumbnail media={media} style={StyleSheet.absoluteFill} />
          <View style={styles.playCircle}>
            <Icon name="play" size={28} style={styles.playIcon} />
          </View>
          <MediaBadge label={formatDuration(media.durationSec)} />
        </Touchable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { backgroundColor: colors.black },
  poster: { alignItems: 'center', justifyContent: 'center' },
  playCircle: {
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
  // A centred triangle looks too far to the left.
  playIcon: { marginLeft: 3 },
});

export default InlineVideo;
