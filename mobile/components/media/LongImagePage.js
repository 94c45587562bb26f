import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { colors } from '../../constants/theme';
import ViewerImage from './ViewerImage';

const MIN_SWIPE_DISTANCE = 40;
const MAX_SWIPE_DRIFT = 20;

/** Scrolls a long image at full width, over the gallery, which cannot pan an unzoomed photo. */
const LongImagePage = ({ photo, width, onSwipe }) => {
  const swipeGesture = Gesture.Pan()
    .activeOffsetX([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE])
    .failOffsetY([-MAX_SWIPE_DRIFT, MAX_SWIPE_DRIFT])
    .runOnJS(true)
    .onEnd(({ translationX }) => onSwipe(translationX < 0 ? 1 : -1));

  return (
    <GestureDetector gesture={swipeGesture}>
      <View style={[StyleSheet.absoluteFill, styles.page]}>
        <ScrollView indicatorStyle="white" testID="long-image-page">
          <ViewerImage
            photo={photo}
            pageSize={{ width, height: (width * photo.height) / photo.width }}
          />
        </ScrollView>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  page: { backgroundColor: colors.black },
});

export default LongImagePage;
