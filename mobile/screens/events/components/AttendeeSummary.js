import { isEventFull } from '@guzhi/contract/events';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Avatar from '../../../components/Avatar';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import { colors, radii, spacing } from '../../../constants/theme';
import { hasEventStarted } from '../eventTimes';
import { formatAttendance } from '../formatAttendance';
import { useAttendees } from '../hooks/useEventQueries';

const MAX_AVATAR_COUNT = 5;
const AVATAR_SIZE = 34;

const formatAvailability = (event, t) => {
  const { capacity, goingCount, waitlistCount, status } = event;
  if (capacity === null || status !== 'scheduled' || hasEventStarted(event)) return null;
  if (waitlistCount > 0) return t('events.attendance.waiting', { waitlistCount });
  if (isEventFull(event)) return t('events.badges.full');
  return t('events.attendance.spotsLeft', { count: capacity - goingCount });
};

/** The counts and the first avatars. A tap opens the whole list. */
const AttendeeSummary = ({ event }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, capacity, goingCount } = event;
  const avatarCount = Math.min(goingCount, MAX_AVATAR_COUNT);
  const attendees = useAttendees(id, 'going').items.slice(0, avatarCount);
  const attendance = formatAttendance(event, t);
  const availability = formatAvailability(event, t);
  const color = isEventFull(event) ? 'amber' : 'primary';

  return (
    <Card
      label={[t('events.attendees.title'), attendance, availability].filter(Boolean).join(', ')}
      onPress={() => navigation.push('EventAttendees', { id })}
      style={styles.card}
    >
      <View style={styles.counts}>
        <AppText variant="subheading">{attendance}</AppText>
        <AppText variant="label" color={color}>
          {availability}
        </AppText>
      </View>
      {capacity !== null && (
        <View style={styles.track}>
          <View style={{ flex: goingCount / capacity, backgroundColor: colors[color] }} />
        </View>
      )}
      <View style={styles.avatars}>
        {attendees.map((attendee) => (
          <Avatar key={attendee.id} user={attendee} size={AVATAR_SIZE} />
        ))}
        <AppText variant="small" color="textSecondary" style={styles.caption}>
          {goingCount === 0 && t('events.attendees.empty.going.title')}
          {goingCount > MAX_AVATAR_COUNT && ` +${goingCount - attendees.length}`}
        </AppText>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.gutter },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  track: {
    height: 6,
    flexDirection: 'row',
    borderRadius: radii.pill,
    backgroundColor: colors.input,
    overflow: 'hidden',
  },
  avatars: { minHeight: AVATAR_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  caption: { flex: 1 },
});

export default AttendeeSummary;
