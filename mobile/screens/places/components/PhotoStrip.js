import { useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import PhotoButton from '../../../components/media/PhotoButton';
import PhotoViewer from '../../../components/media/PhotoViewer';
import { radii, spacing } from '../../../constants/theme';

/** Photos that scroll sideways to the screen's edges, and open the viewer. */
const PhotoStrip = ({ photos }) => {
  const [openIndex, setOpenIndex] = useState(null);
  const contentWidth = useWindowDimensions().width - 2 * spacing.md;
  // The edge of the next photo shows that there are more.
  const width = photos.length > 1 ? contentWidth - spacing.xl : contentWidth;

  const renderPhoto = ({ item, index }) => (
    <PhotoButton
      photo={item}
      index={index}
      total={photos.length}
      isFullSize
      onPress={() => setOpenIndex(index)}
      style={[styles.photo, { width }]}
    />
  );

  return (
    <>
      <FlatList
        horizontal
        data={photos}
        renderItem={renderPhoto}
        initialNumToRender={2}
        windowSize={5}
        snapToInterval={width + spacing.sm}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.content}
      />
      {openIndex !== null && (
        <PhotoViewer photos={photos} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.md },
  content: { paddingLeft: spacing.md, paddingRight: spacing.sm },
  photo: { height: 210, marginRight: spacing.sm, borderRadius: radii.lg, overflow: 'hidden' },
});

export default PhotoStrip;
