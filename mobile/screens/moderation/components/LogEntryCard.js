import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import { spacing } from '../../../constants/theme';
import { formatRelativeTime } from '../../../utils/dates';
import { getDisplayName } from '../../../utils/users';
import Quote from '../../safety/components/Quote';
import { ACTION_STYLES } from '../actions';

const LogEntryCard = ({ entry }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { targetType, targetId, action, reason, note, excerpt, author, moderator } = entry;
  const facts = [
    moderator ? getDisplayName(moderator, t) : t('moderation.log.automatic'),
    formatRelativeTime(entry.createdAt, t),
    reason && t(`safety.reasons.${reason}`),
    entry.includesAllContent && t('moderation.log.allContent'),
  ];

  return (
    <Card
      onPress={() => navigation.navigate('ModerationItem', { targetType, targetId })}
      style={styles.card}
    >
      <View style={styles.heading}>
        <Badge label={t(`moderation.actions.${action}.done`)} {...ACTION_STYLES[action]} />
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </View>
      <Quote caption={`${t(`safety.targetTypes.${targetType}`)} · ${getDisplayName(author, t)}`}>
        {excerpt ?? t('safety.deletedContent')}
      </Quote>
      {note && (
        <Quote caption={t('safety.moderatorNote')} color="amber">
          {note}
        </Quote>
      )}
      <AppText variant="caption" color="textSecondary">
        {facts.filter(Boolean).join(' · ')}
      </AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.gutter },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});

export default memo(LogEntryCard);
