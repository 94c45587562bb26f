import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, opacities } from '../../constants/theme';
import { showToast } from '../../utils/toast';
import Thumbnail from './Thumbnail';
import { useAutoStop } from './useAutoStop';

/** Plays from its mount. `onStop` must be stable, and must unmount it to release the decoder. */
const VideoPlayer = ({ media, onStop }) => {
  const { t } = useTranslation();
  const viewRef = useRef(null);
  const [hasFirstFrame, setHasFirstFrame] = useState(false);
  const player = useVideoPlayer(media.url);

  useAutoStop(viewRef, onStop);

  useEffect(() => {
    player.play();
  }, [player]);

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status !== 'error') return;
    showToast(t('media.playbackFailed'), 'error');
    onStop();
  });

  return (
    <View ref={viewRef} collapsable={false} style={StyleSheet.absoluteFill}>
      <VideoView
        player={player}
        nativeControls
        // Android's default surface ignores rounded corners and lags behind a scrolling list.
        surfaceType="textureView"
        onFirstFrameRender={() => setHasFirstFrame(true)}
        style={styles.video}
      />
      {!hasFirstFrame && (
        <View style={[StyleSheet.absoluteFill, styles.loading]}>
          <Thumbnail media={media} style={[StyleSheet.absoluteFill, styles.poster]} />
          <ActivityIndicator
            size="large"
            color={colors.text}
            accessibilityLabel={t('common.loading')}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%' },
  loading: { justifyContent: 'center', backgroundColor: colors.black, pointerEvents: 'none' },
  poster: { opacity: opacities.pressed },
});

export default VideoPlayer;
