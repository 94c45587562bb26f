import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import QueryFallback from './QueryFallback';
import RowSkeleton from './RowSkeleton';

/** Calls `children(data)` once `query` has data. A 404 replaces cached data; other errors keep it. */
const QueryView = ({ query, skeleton, children }) => {
  const isUnavailable = query.error?.status === 404;
  if (query.data !== undefined && !isUnavailable) return children(query.data);

  const defaultSkeleton = (
    <View style={styles.skeleton}>
      <RowSkeleton />
      <RowSkeleton />
      <RowSkeleton />
    </View>
  );

  return <QueryFallback query={query} skeleton={skeleton ?? defaultSkeleton} />;
};

const styles = StyleSheet.create({
  skeleton: { gap: spacing.gutter, padding: spacing.md },
});

export default QueryView;
