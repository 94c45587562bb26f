import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../constants/theme';
import AppRefreshControl from './AppRefreshControl';
import ErrorNotice from './ErrorNotice';
import PagedListFooter from './PagedListFooter';
import QueryFallback from './QueryFallback';
import RowSkeleton from './RowSkeleton';

const SKELETON_COUNT = 4;

// FlashList anchors the first visible row by default, which would hide a row added at the top.
const SCROLL_ANCHORING = { disabled: true };

const getItemId = (item) => item.id;

/**
 * A list over usePagedQuery's result, with its loading, empty, error, offline and paging states.
 * `items` replaces the query's rows, and `onRefresh` adds work to a pull.
 */
const PagedList = ({
  query,
  items = query.items,
  renderItem,
  SkeletonComponent = RowSkeleton,
  emptyState,
  header,
  gap = spacing.gutter,
  numColumns = 1,
  hasFloatingButton = false,
  onRefresh,
  ...listProps
}) => {
  const hasRefreshFailed = Boolean(query.firstPage && query.error) && !query.isFetchNextPageError;

  // Every cell carries half of the gap on each side, so that columns have equal widths.
  const cellPadding = gap / 2;
  const insetStyle = { paddingHorizontal: cellPadding };

  const renderCell = useCallback(
    (itemInfo) => <View style={{ flexGrow: 1, padding: cellPadding }}>{renderItem(itemInfo)}</View>,
    [cellPadding, renderItem],
  );

  const refreshList = () => {
    query.refresh();
    onRefresh?.();
  };

  const skeleton = (
    <View style={styles.skeletonGrid}>
      {Array.from({ length: SKELETON_COUNT }, (_, index) => (
        <View key={index} style={{ width: `${100 / numColumns}%`, padding: cellPadding }}>
          <SkeletonComponent />
        </View>
      ))}
    </View>
  );

  return (
    <FlashList
      data={items}
      renderItem={renderCell}
      keyExtractor={getItemId}
      numColumns={numColumns}
      ListHeaderComponent={
        <View style={insetStyle}>
          {header}
          {hasRefreshFailed && (
            <ErrorNotice error={query.error} onRetry={refreshList} style={styles.refetchError} />
          )}
        </View>
      }
      ListEmptyComponent={
        query.firstPage ? emptyState : <QueryFallback query={query} skeleton={skeleton} />
      }
      ListFooterComponent={<PagedListFooter query={query} />}
      ListFooterComponentStyle={insetStyle}
      onEndReached={query.loadMore}
      onEndReachedThreshold={1}
      refreshControl={<AppRefreshControl refreshing={query.isRefreshing} onRefresh={refreshList} />}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal: spacing.md - cellPadding,
        paddingBottom: spacing.xl + (hasFloatingButton ? sizes.floatingButton : 0),
      }}
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  skeletonGrid: { flexDirection: 'row', flexWrap: 'wrap' },
  refetchError: { marginVertical: spacing.sm },
});

export default PagedList;
