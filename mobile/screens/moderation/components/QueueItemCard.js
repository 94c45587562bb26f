import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import IconButton from '../../../components/IconButton';
import { sizes, spacing } from '../../../constants/theme';
import { useOpenContent } from '../../../hooks/useOpenContent';
import { formatRelativeTime } from '../../../utils/dates';
import Quote from '../../safety/components/Quote';
import { listOfferedActions } from '../actions';
import ActionButton from './ActionButton';
import AuthorRecord from './AuthorRecord';
import ItemBadges from './ItemBadges';
import TargetContent from './TargetContent';

const QueueItemCard = ({ item }) => {
  const { t } = useTranslation();
  const openContent = useOpenContent();
  const { targetType, targetId, openedAt, content, hiddenBy, link } = item;
  // A hidden reply's post can be opened, but a hidden post cannot.
  const canOpenLink = link.id !== targetId || (content !== null && hiddenBy === null);

  return (
    <Card testID={`queue-item-${targetId}`} style={styles.card}>
      <View style={styles.heading}>
        <AppText role="heading" variant="subheading">
          {t(`safety.targetTypes.${targetType}`)}
        </AppText>
        <AppText variant="caption" color="textSecondary" style={styles.time}>
          {openedAt && formatRelativeTime(openedAt, t)}
        </AppText>
        {canOpenLink && (
          <IconButton
            icon="open-outline"
            label={t('moderation.item.open')}
            color="textSecondary"
            size={20}
            onPress={() => openContent(link)}
          />
        )}
      </View>
      <ItemBadges item={item} />
      {content && <TargetContent key={targetId} content={content} />}
      {item.reportedVersions.map((version, index) => (
        <TargetContent
          key={`${targetId}:${index}`}
          content={version}
          caption={t('moderation.item.asReported')}
        />
      ))}
      {item.reportNotes.map((note, index) => (
        <Quote key={index} caption={t('moderation.item.reportNote')}>
          {note}
        </Quote>
      ))}
      {item.appeals.map(({ action, reason, text }) => (
        <Quote
          key={action}
          color="purple"
          caption={t(`moderation.item.appeals.${action}`, {
            reason: t(`safety.reasons.${reason}`),
          })}
        >
          {text}
        </Quote>
      ))}
      <AuthorRecord author={item.author} record={item.authorRecord} />
      <View style={styles.actions}>
        {listOfferedActions(item).map((action) => (
          <ActionButton key={`${targetId}:${action}`} item={item} action={action} />
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.gutter, paddingTop: spacing.xs },
  heading: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginRight: -spacing.gutter,
    marginBottom: -spacing.gutter,
  },
  time: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});

export default memo(QueueItemCard);
