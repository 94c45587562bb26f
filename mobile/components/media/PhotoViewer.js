import { useRef, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery } from 'react-native-zoom-toolkit';

import { colors, sizes } from '../../constants/theme';
import { useCloseOnBlur } from '../../hooks/useCloseOnBlur';
import LongImagePage from './LongImagePage';
import { isLongImage } from './mediaFormat';
import ViewerHeader from './ViewerHeader';
import ViewerImage from './ViewerImage';

const MAX_ZOOM_SCALE = 4;
const MOUNTED_PHOTO_COUNT = 3;

/** A full-screen viewer. Mount it to open it. A tap or a downward swipe calls `onClose`. */
const PhotoViewer = ({ photos, initialIndex = 0, onClose }) => {
  const { top, bottom } = useSafeAreaInsets();
  const { width, height } = useSafeAreaFrame();
  const galleryRef = useRef(null);
  const [index, setIndex] = useState(initialIndex);
  const photo = photos[index];
  const pageSize = { width, height: height - top - bottom - sizes.header };

  const stepIndex = (step) => {
    if (!photos[index + step]) return;
    galleryRef.current.setIndex(index + step);
    setIndex(index + step);
  };

  useCloseOnBlur(onClose);

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}>
        <ViewerHeader index={index} total={photos.length} onStep={stepIndex} onClose={onClose} />
        <View style={styles.pages}>
          <Gallery
            ref={galleryRef}
            data={photos}
            keyExtractor={({ id }) => id}
            renderItem={(item) => <ViewerImage photo={item} pageSize={pageSize} />}
            initialIndex={initialIndex}
            windowSize={MOUNTED_PHOTO_COUNT}
            maxScale={MAX_ZOOM_SCALE}
            tapOnEdgeToItem={false}
            onIndexChange={setIndex}
            onTap={() => onClose()}
            onSwipe={(direction) => direction === 'down' && onClose()}
          />
          {photo && isLongImage(photo) && (
            <LongImagePage
              key={photo.id}
              photo={photo}
              width={width}
              onSwipe={stepIndex}
              onTap={() => onClose()}
            />
          )}
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.black },
  pages: { flex: 1 },
});

export default PhotoViewer;
