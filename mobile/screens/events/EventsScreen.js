import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import CityChip from '../../components/CityChip';
import EmptyState from '../../components/EmptyState';
import FloatingButton from '../../components/FloatingButton';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import SegmentedTabs from '../../components/SegmentedTabs';
import { spacing } from '../../constants/theme';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import SearchButton from '../search/components/SearchButton';
import EventCard from './components/EventCard';
import EventCardSkeleton from './components/EventCardSkeleton';
import { useEvents } from './hooks/useEventQueries';

// The user's own events are listed from every city, so that a change of city hides no sign-up.
const buildListFilters = (cityId) => ({
  upcoming: { cityId },
  going: { going: true },
  past: { going: true, ended: true },
});

const renderEvent = ({ item }) => <EventCard event={item} />;

const EventsScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const listFilters = buildListFilters(useCurrentUser().cityId);
  const listName = route.params?.listName ?? 'upcoming';
  const query = useEvents(listFilters[listName]);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const selectList = (name) => navigation.setParams({ listName: name });
  const openForm = () => navigation.navigate('EventForm');
  const isCityList = listName === 'upcoming';

  return (
    <Screen
      isTab
      title={t('events.title')}
      headerRight={
        <>
          <CityChip />
          <SearchButton type="event" />
        </>
      }
    >
      <SegmentedTabs
        options={Object.keys(listFilters).map((name) => ({
          value: name,
          label: t(`events.lists.${name}.label`),
        }))}
        value={listName}
        onChange={selectList}
        style={styles.tabs}
      />
      <PagedList
        key={listName}
        ref={listRef}
        query={query}
        renderItem={renderEvent}
        SkeletonComponent={EventCardSkeleton}
        hasFloatingButton
        emptyState={
          <EmptyState
            icon="calendar-outline"
            title={t(`events.lists.${listName}.emptyTitle`)}
            message={t(`events.lists.${listName}.emptyMessage`)}
            actionLabel={t(isCityList ? 'events.hostFirst' : 'events.browse')}
            onAction={isCityList ? openForm : () => selectList('upcoming')}
            requiresWrite={isCityList}
          />
        }
      />
      <FloatingButton label={t('events.create')} onPress={openForm} requiresWrite />
    </Screen>
  );
};

const styles = StyleSheet.create({
  tabs: { marginHorizontal: spacing.md, marginBottom: spacing.sm },
});

export default EventsScreen;
