import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Touchable from '../Touchable';
import MediaBadge from './MediaBadge';
import { isLongImage } from './mediaFormat';
import Thumbnail from './Thumbnail';

/** Photo `index` of `total`. Without `badgeLabel`, a cropped long image is marked as one. */
const PhotoButton = ({ photo, index, total, badgeLabel, isFullSize, onPress, style }) => {
  const { t } = useTranslation();
  const label = badgeLabel ?? (isLongImage(photo) ? t('media.longImage') : null);

  return (
    <Touchable
      aria-label={t('media.viewPhoto', { number: index + 1, total })}
      onPress={onPress}
      style={style}
    >
      <Thumbnail media={photo} isFullSize={isFullSize} style={StyleSheet.absoluteFill} />
      {label && <MediaBadge label={label} />}
    </Touchable>
  );
};

export default PhotoButton;
