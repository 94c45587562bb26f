import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ConfirmSheet from '../../components/ConfirmSheet';
import EmptyState from '../../components/EmptyState';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import SegmentedTabs from '../../components/SegmentedTabs';
import { spacing } from '../../constants/theme';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { showToast } from '../../utils/toast';
import { getDisplayName } from '../../utils/users';
import AttendeeRow from './components/AttendeeRow';
import { useAttendees, useEvent } from './hooks/useEventQueries';
import { useEventSubscription } from './hooks/useEventSubscription';
import { useRemoveAttendee } from './hooks/useHostMutations';

/** Who is going. The host also sees the waitlist, and can remove a user from either list. */
const EventAttendeesScreen = ({ route }) => {
  const { t } = useTranslation();
  const { id } = route.params;
  const [rsvpState, setRsvpState] = useState('going');
  // The selection outlives `isConfirming`, so that the closing sheet keeps its title.
  const [selectedAttendee, setSelectedAttendee] = useState(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const event = useEvent(id).data;
  const query = useAttendees(id, rsvpState);
  const removal = useRemoveAttendee(id);
  const isHost = useCurrentUser().id === event?.hostId;
  const canRemove = isHost && event.status === 'scheduled';
  useEventSubscription(id);

  const confirmRemoval = useCallback((attendee) => {
    setSelectedAttendee(attendee);
    setIsConfirming(true);
  }, []);

  const removeAttendee = () =>
    removal.mutate(selectedAttendee.id, {
      onSuccess: () => showToast(t('events.attendees.removed')),
    });

  return (
    <Screen title={t('events.attendees.title')}>
      {isHost && (
        <SegmentedTabs
          options={[
            { value: 'going', label: t('events.attendees.going', { amount: event.goingCount }) },
            {
              value: 'waitlist',
              label: t('events.attendees.waitlist', { amount: event.waitlistCount }),
            },
          ]}
          value={rsvpState}
          onChange={setRsvpState}
          style={styles.tabs}
        />
      )}
      <PagedList
        key={rsvpState}
        query={query}
        renderItem={({ item, index }) => (
          <AttendeeRow
            attendee={item}
            position={index + 1}
            onRemove={canRemove ? confirmRemoval : undefined}
          />
        )}
        emptyState={
          <EmptyState
            icon="people-outline"
            title={t(`events.attendees.empty.${rsvpState}.title`)}
            message={t(`events.attendees.empty.${rsvpState}.message`)}
          />
        }
      />
      {selectedAttendee && (
        <ConfirmSheet
          isOpen={isConfirming}
          onClose={() => setIsConfirming(false)}
          title={t('events.attendees.removeTitle', { name: getDisplayName(selectedAttendee, t) })}
          message={t('events.attendees.removeMessage')}
          confirmLabel={t('events.attendees.remove')}
          onConfirm={removeAttendee}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  tabs: { marginHorizontal: spacing.md, marginBottom: spacing.sm },
});

export default EventAttendeesScreen;
