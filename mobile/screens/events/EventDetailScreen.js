import { isActiveRsvpState } from '@guzhi/contract/events';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import AppRefreshControl from '../../components/AppRefreshControl';
import CoverSkeleton from '../../components/CoverSkeleton';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import EventActions from './components/EventActions';
import EventContent from './components/EventContent';
import HostBar from './components/HostBar';
import RsvpBar from './components/RsvpBar';
import { invalidateEvent } from './hooks/eventCache';
import { useEvent } from './hooks/useEventQueries';
import { useEventSubscription } from './hooks/useEventSubscription';
import { useRsvp } from './hooks/useRsvp';

const EventDetailScreen = ({ route }) => {
  const { t } = useTranslation();
  const { id } = route.params;
  const queryClient = useQueryClient();
  const userId = useCurrentUser().id;
  const query = useEvent(id);
  const { event, toggleRsvp } = useRsvp(id, query.data);
  const { refresh, isRefreshing } = usePullToRefresh(() => invalidateEvent(queryClient, id));
  useEventSubscription(id);

  const isAvailable = event !== undefined && query.error?.status !== 404;
  const isHost = event?.hostId === userId;
  const footer = isHost ? (
    <HostBar event={event} />
  ) : (
    <RsvpBar event={event} onToggle={toggleRsvp} />
  );

  return (
    <Screen
      title={t('events.detail.title')}
      headerRight={isAvailable && <EventActions event={event} />}
      footer={isAvailable && footer}
    >
      <QueryView query={query} skeleton={<CoverSkeleton isInset />}>
        {({ rsvpState }) => (
          <ScrollView
            refreshControl={<AppRefreshControl refreshing={isRefreshing} onRefresh={refresh} />}
          >
            <EventContent event={event} isParticipant={isHost || isActiveRsvpState(rsvpState)} />
          </ScrollView>
        )}
      </QueryView>
    </Screen>
  );
};

export default EventDetailScreen;
