import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CONTENT_ICONS } from '../constants/contentTypes';
import { colors, radii, spacing } from '../constants/theme';
import { useOpenContent } from '../hooks/useOpenContent';
import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';

const LinkPreviewCard = ({ preview }) => {
  const { t } = useTranslation();
  const openContent = useOpenContent();

  if (!preview.isAvailable) {
    return (
      <Card style={styles.card}>
        <View style={[styles.thumbnail, styles.unavailable]}>
          <Icon name="eye-off-outline" size={22} color="textSecondary" />
        </View>
        <AppText variant="small" color="textSecondary" style={styles.texts}>
          {t('common.contentUnavailable')}
        </AppText>
      </Card>
    );
  }

  return (
    <Card onPress={() => openContent(preview)} style={styles.card}>
      <View style={styles.thumbnail} aria-hidden>
        {preview.imageUrl ? (
          <Image
            source={preview.imageUrl}
            recyclingKey={preview.imageUrl}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <Icon name={CONTENT_ICONS[preview.type]} size={22} color="primary" />
        )}
      </View>
      <View style={styles.texts}>
        <AppText variant="caption" color="primary">
          {t(`common.contentTypes.${preview.type}`)}
        </AppText>
        <AppText variant="label" numberOfLines={2}>
          {preview.title}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gutter,
    padding: spacing.sm,
    borderRadius: radii.md,
  },
  thumbnail: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    overflow: 'hidden',
    backgroundColor: colors.primarySoft,
  },
  unavailable: { backgroundColor: colors.input },
  texts: { flex: 1 },
});

export default LinkPreviewCard;
