import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../constants/theme';
import { useOpenContent } from '../hooks/useOpenContent';
import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';
import SummaryThumbnail from './SummaryThumbnail';

const LinkPreviewCard = ({ preview }) => {
  const { t } = useTranslation();
  const openContent = useOpenContent();

  if (!preview.isAvailable) {
    return (
      <Card style={styles.card}>
        <SummaryThumbnail summary={preview} />
        <AppText variant="small" color="textSecondary" style={styles.texts}>
          {t('common.contentUnavailable')}
        </AppText>
      </Card>
    );
  }

  return (
    <Card onPress={() => openContent(preview)} style={styles.card}>
      <SummaryThumbnail summary={preview} />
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
  texts: { flex: 1 },
});

export default LinkPreviewCard;
