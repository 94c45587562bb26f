import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { isPending, isRetryable } from '../../services/uploads/uploadItems';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';

const StatusText = ({ children }) => (
  <AppText variant="caption" align="center" maxFontSizeMultiplier={1.3}>
    {children}
  </AppText>
);

const UploadProgress = ({ item: { status, percent = 0 } }) => {
  const { t } = useTranslation();
  // A locked phone suspends the app and its uploads.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const labels = {
    queued: t('media.waiting'),
    uploading: `${percent}%`,
    processing: t('media.processing'),
  };

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('media.uploadProgress')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      <StatusText>{labels[status]}</StatusText>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </View>
  );
};

/** Covers an item's picture with its progress or its failure. */
const UploadStatus = ({ item, onRetry }) => {
  const { t } = useTranslation();

  if (isPending(item)) return <UploadProgress item={item} />;
  if (item.status !== 'failed') return null;

  return isRetryable(item) ? (
    <Touchable
      aria-label={t('media.retryUpload')}
      onPress={() => onRetry(item.id)}
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      <Icon name="refresh" size={24} />
      <StatusText>{t('common.retry')}</StatusText>
    </Touchable>
  ) : (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Icon name="alert-circle" size={24} color="dangerText" />
      <StatusText>{t('media.uploadFailed')}</StatusText>
    </View>
  );
};

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.scrim,
  },
  track: { width: '60%', height: 4, borderRadius: radii.pill, backgroundColor: colors.control },
  bar: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.primary },
});

export default UploadStatus;
