import { computeDistanceM } from '@guzhi/contract/distance';
import { MAX_CITY_DISTANCE_M } from '@guzhi/contract/people';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import EmptyState from '../../../components/EmptyState';
import ErrorNotice from '../../../components/ErrorNotice';
import ApproximateLocationNotice from '../../../components/location/ApproximateLocationNotice';
import PagedList from '../../../components/PagedList';
import { spacing } from '../../../constants/theme';
import { useViewerPosition } from '../../../hooks/useViewerPosition';
import { useCells, useMembers } from '../hooks/usePeople';
import { usePeopleFilter } from '../hooks/usePeopleFilter';
import MemberCard from './MemberCard';
import MemberCount from './MemberCount';
import OptInCard from './OptInCard';
import PeopleFilters from './PeopleFilters';
import PeopleMap from './PeopleMap';

const NO_CELLS = [];

const CityPeople = ({ city }) => {
  const { t } = useTranslation();
  const { criteria, cellIds, isFiltered, updateCriteria, selectCells, clearCells, clearFilter } =
    usePeopleFilter();
  const membersQuery = useMembers({ cityId: city.id, ...criteria, cellId: cellIds?.join() });
  const cellsQuery = useCells({ cityId: city.id, ...criteria });
  const cells = cellsQuery.data?.items ?? NO_CELLS;

  const { position, isApproximate } = useViewerPosition();
  const isInCity = !isApproximate && computeDistanceM(position, city) <= MAX_CITY_DISTANCE_M;
  const origin = isInCity ? position : null;

  // A new key on the list would also return to the top, but would reload the map.
  const listRef = useRef(null);
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [criteria]);

  const renderMember = useCallback(
    ({ item }) => <MemberCard member={item} origin={origin} />,
    [origin],
  );

  // The prompts give way to a selected cluster, so that its members are directly under the map.
  const header = (
    <View style={styles.header}>
      <PeopleMap
        center={origin ?? { lat: city.lat, lng: city.lng }}
        cells={cells}
        onCellsPress={selectCells}
      />
      {!membersQuery.error && <ErrorNotice error={cellsQuery.error} onRetry={cellsQuery.refetch} />}
      {!cellIds && <ApproximateLocationNotice text={t('people.map.approximate')} />}
      {!cellIds && <OptInCard />}
      <MemberCount cells={cells} cellIds={cellIds} onClearCells={clearCells} />
    </View>
  );

  const emptyState = isFiltered ? (
    <EmptyState
      icon="search-outline"
      title={t('people.noMatch.title')}
      message={t('people.noMatch.message')}
      actionLabel={t('people.noMatch.action')}
      onAction={clearFilter}
      style={styles.empty}
    />
  ) : (
    <EmptyState
      icon="people-outline"
      title={t('people.empty.title')}
      message={t('people.empty.message')}
      style={styles.empty}
    />
  );

  return (
    <>
      <PeopleFilters cityId={city.id} criteria={criteria} onChange={updateCriteria} />
      <PagedList
        ref={listRef}
        query={membersQuery}
        onRefresh={cellsQuery.refetch}
        renderItem={renderMember}
        header={header}
        emptyState={emptyState}
        gap={spacing.sm}
      />
    </>
  );
};

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingTop: spacing.xs },
  empty: { paddingVertical: spacing.lg },
});

export default CityPeople;
