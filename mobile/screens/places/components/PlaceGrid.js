import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import EmptyState from '../../../components/EmptyState';
import ApproximateLocationNotice from '../../../components/location/ApproximateLocationNotice';
import PagedList from '../../../components/PagedList';
import { spacing } from '../../../constants/theme';
import { useDistanceText } from '../hooks/useDistanceText';
import { usePlaces } from '../hooks/usePlaces';
import PlaceCard from './PlaceCard';
import PlaceCardSkeleton from './PlaceCardSkeleton';

const PlaceGrid = ({ filter, onAddPlace }) => {
  const { t } = useTranslation();
  const query = usePlaces(filter);
  const getDistanceText = useDistanceText();
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const renderPlace = useCallback(
    ({ item }) => <PlaceCard place={item} distanceText={getDistanceText(item)} />,
    [getDistanceText],
  );

  const isFiltered = Boolean(filter.category || filter.serviceLanguage);
  const emptyState = (
    <EmptyState
      icon="storefront-outline"
      title={t(isFiltered ? 'places.empty.filteredTitle' : 'places.empty.title')}
      message={t('places.empty.message')}
      actionLabel={t('places.empty.action')}
      onAction={onAddPlace}
      requiresWrite
    />
  );

  return (
    <PagedList
      ref={listRef}
      query={query}
      numColumns={2}
      header={query.items.length > 0 && <ApproximateLocationNotice style={styles.notice} />}
      renderItem={renderPlace}
      SkeletonComponent={PlaceCardSkeleton}
      emptyState={emptyState}
      hasFloatingButton
    />
  );
};

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.xs },
});

export default PlaceGrid;
