import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../constants/theme';
import { isVideoItem } from '../../services/uploads/uploadItems';
import MediaBadge from './MediaBadge';
import { formatDuration } from './mediaFormat';
import RemoveButton from './RemoveButton';
import UploadImage from './UploadImage';
import UploadStatus from './UploadStatus';

const UploadTile = ({ item, index, onRetry, onRemove }) => {
  const { t } = useTranslation();
  const isVideo = isVideoItem(item);

  return (
    <View style={styles.tile}>
      <UploadImage item={item} />
      <UploadStatus item={item} onRetry={onRetry} />
      {isVideo && item.media && (
        <MediaBadge icon="videocam" label={formatDuration(item.media.durationSec)} />
      )}
      <RemoveButton
        label={isVideo ? t('media.removeVideo') : t('media.removePhoto', { number: index + 1 })}
        onPress={() => onRemove(item.id)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { flex: 1, overflow: 'hidden', borderRadius: radii.md, backgroundColor: colors.input },
});

export default UploadTile;
