import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { ResumableZoom } from 'react-native-zoom-toolkit';

import { colors } from '../../constants/theme';
import ViewerImage from './ViewerImage';

const MAX_ZOOM_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 40;

/** Pans and zooms a long image over the gallery, which cannot pan an unzoomed photo. */
const LongImagePage = ({ photo, width, onSwipe, onTap }) => {
  const zoomRef = useRef(null);
  const isMeasured = useSharedValue(false);
  const [isVisible, setIsVisible] = useState(false);
  const height = (width * photo.height) / photo.width;

  // ResumableZoom starts at the image's centre, and clamps `translateY` to the top edge.
  const showTopEdge = () => {
    zoomRef.current?.setTransformState({ scale: 1, translateX: 0, translateY: height }, false);
    setIsVisible(true);
  };

  const handleUpdate = ({ containerSize, childSize }) => {
    'worklet';
    // Both heights are 1 until their layout is known.
    if (containerSize.height <= 1 || childSize.height <= 1 || isMeasured.get()) return;
    isMeasured.set(true);
    scheduleOnRN(showTopEdge);
  };

  const handlePanEnd = ({ translationX, translationY }) => {
    const isSwipe = Math.abs(translationX) > Math.abs(translationY) + MIN_SWIPE_DISTANCE;
    if (isSwipe && zoomRef.current?.getState().scale === 1) onSwipe(translationX < 0 ? 1 : -1);
  };

  return (
    <View
      testID="long-image-page"
      style={[StyleSheet.absoluteFill, styles.page, !isVisible && styles.invisible]}
    >
      <ResumableZoom
        ref={zoomRef}
        maxScale={MAX_ZOOM_SCALE}
        onUpdate={handleUpdate}
        onPanEnd={handlePanEnd}
        onTap={onTap}
      >
        <View style={styles.content}>
          <ViewerImage photo={photo} pageSize={{ width, height }} />
        </View>
      </ResumableZoom>
    </View>
  );
};

const styles = StyleSheet.create({
  page: { overflow: 'hidden', backgroundColor: colors.black },
  invisible: { opacity: 0 },
  // Every pointer event goes to the zoom gestures, none to the image itself.
  content: { pointerEvents: 'none' },
});

export default LongImagePage;
