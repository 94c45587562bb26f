import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { isLongImage } from './mediaFormat';
import MediaPreview from './MediaPreview';
import PhotoButton from './PhotoButton';
import PhotoViewer from './PhotoViewer';
import TileGrid from './TileGrid';

const getColumnCount = (photoCount) => (photoCount === 2 || photoCount === 4 ? 2 : 3);

/** All of a post's or a review's media: its video, or photos that open the viewer. */
const MediaGallery = ({ media }) => {
  const [viewedPhotoId, setViewedPhotoId] = useState(null);
  const viewedIndex = media.findIndex(({ id }) => id === viewedPhotoId);
  if (media.length === 0) return null;

  return (
    <View>
      {media.length === 1 ? (
        <MediaPreview
          media={media}
          minAspectRatio={4 / 5}
          isFullSize={!isLongImage(media[0])}
          onPressImage={() => setViewedPhotoId(media[0].id)}
        />
      ) : (
        <TileGrid columnCount={getColumnCount(media.length)} gap={spacing.xs}>
          {media.map((photo, index) => (
            <PhotoButton
              key={photo.id}
              photo={photo}
              index={index}
              total={media.length}
              onPress={() => setViewedPhotoId(photo.id)}
              style={styles.tile}
            />
          ))}
        </TileGrid>
      )}
      {viewedIndex !== -1 && (
        <PhotoViewer
          photos={media}
          initialIndex={viewedIndex}
          onClose={() => setViewedPhotoId(null)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { flex: 1, overflow: 'hidden', borderRadius: radii.sm },
});

export default MediaGallery;
