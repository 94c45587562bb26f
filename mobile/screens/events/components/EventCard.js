import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import MatchedTitle from '../../../components/search/MatchedTitle';
import MatchSnippet from '../../../components/search/MatchSnippet';
import { radii, spacing } from '../../../constants/theme';
import { useOpenContent } from '../../../hooks/useOpenContent';
import { formatDateTime } from '../../../utils/dates';
import { formatAttendance } from '../formatAttendance';
import { useZoneLabel } from '../hooks/useZoneLabel';
import EventBadge from './EventBadge';
import EventCover from './EventCover';

/** A list row, or with `isTile` a fixed-width card for a carousel. */
const EventCard = ({ event, match, isTile = false }) => {
  const { t } = useTranslation();
  const openContent = useOpenContent();
  const zoneLabel = useZoneLabel(event);
  const start = formatDateTime(event.startLocal, t);

  return (
    <Card
      onPress={() => openContent({ type: 'event', id: event.id })}
      style={isTile ? styles.tile : styles.row}
    >
      <EventCover event={event} style={isTile ? styles.tileCover : styles.rowCover} />
      <View style={[styles.summary, isTile ? styles.tileSummary : styles.rowSummary]}>
        <AppText variant="subheading" numberOfLines={2}>
          <MatchedTitle text={event.title} match={match} />
        </AppText>
        <View style={styles.time}>
          <AppText
            variant="label"
            color={event.status === 'scheduled' ? 'primary' : 'textSecondary'}
          >
            {start}
          </AppText>
          {zoneLabel && (
            <AppText variant="caption" color="textSecondary">
              {zoneLabel}
            </AppText>
          )}
        </View>
        <View style={styles.fact}>
          <Icon name="location-outline" size={14} color="textSecondary" />
          <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.venue}>
            {event.venue}
          </AppText>
        </View>
        <MatchSnippet match={match} />
        <View style={styles.footer}>
          <View style={styles.fact}>
            <Icon name="people-outline" size={14} color="textSecondary" />
            <AppText variant="caption" color="textSecondary">
              {formatAttendance(event, t)}
            </AppText>
          </View>
          <EventBadge event={event} />
        </View>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.gutter, padding: spacing.gutter },
  rowCover: { width: '31%', maxWidth: 140, minHeight: 104, borderRadius: radii.md },
  rowSummary: { flex: 1 },
  tile: { width: 248, padding: 0 },
  tileCover: { height: 128 },
  tileSummary: { flexGrow: 1, padding: spacing.gutter },
  summary: { gap: spacing.xs },
  time: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  fact: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  venue: { flex: 1 },
  footer: {
    minHeight: 22,
    marginTop: 'auto',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});

export default memo(EventCard);
