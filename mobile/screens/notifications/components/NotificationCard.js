import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Thumbnail from '../../../components/media/Thumbnail';
import { colors, radii, spacing, withAlpha } from '../../../constants/theme';
import { formatRelativeTime } from '../../../utils/dates';
import { formatHeadline } from '../../../utils/notificationText';
import NotificationIcon from './NotificationIcon';

const NotificationCard = ({ notification, onPress }) => {
  const { t } = useTranslation();
  const { title, text, reason, imageUrl, isRead, createdAt } = notification;

  return (
    <Card onPress={() => onPress(notification)} style={[styles.card, !isRead && styles.unreadCard]}>
      <NotificationIcon notification={notification} />
      <View style={styles.texts}>
        <AppText variant="label">{formatHeadline(notification, t)}</AppText>
        {Boolean(reason) && (
          <AppText variant="small">
            {t('safety.reasonLine', { reason: t(`safety.reasons.${reason}`) })}
          </AppText>
        )}
        {Boolean(text) && (
          <AppText variant="small" numberOfLines={3}>
            {text}
          </AppText>
        )}
        {Boolean(title) && (
          <AppText variant="small" color="textSecondary" numberOfLines={1} style={styles.target}>
            {title}
          </AppText>
        )}
        <View style={styles.footer}>
          <AppText variant="caption" color="textSecondary">
            {formatRelativeTime(createdAt, t)}
          </AppText>
          {!isRead && (
            <AppText variant="caption" color="primary">
              {t('notifications.unread')}
            </AppText>
          )}
        </View>
      </View>
      {Boolean(imageUrl) && <Thumbnail media={{ thumbUrl: imageUrl }} style={styles.thumbnail} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.gutter, padding: spacing.gutter },
  unreadCard: {
    borderColor: withAlpha(colors.primary, 0.35),
    backgroundColor: withAlpha(colors.primary, 0.08),
  },
  texts: { flex: 1, gap: spacing.xs },
  target: { paddingLeft: spacing.sm, borderLeftWidth: 2, borderLeftColor: colors.control },
  footer: { flexDirection: 'row', gap: spacing.sm },
  thumbnail: { width: 48, height: 48, borderRadius: radii.sm },
});

export default memo(NotificationCard);
