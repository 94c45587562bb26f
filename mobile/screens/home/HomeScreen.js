import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import AppRefreshControl from '../../components/AppRefreshControl';
import ErrorNotice from '../../components/ErrorNotice';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import { spacing } from '../../constants/theme';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import NotificationBell from '../notifications/components/NotificationBell';
import HomeSearchBar from '../search/components/HomeSearchBar';
import AccountButton from './components/AccountButton';
import CityButton from './components/CityButton';
import HomeSections from './components/HomeSections';
import HomeSkeleton from './components/HomeSkeleton';
import { useHome } from './hooks/useHome';

const HomeScreen = () => {
  const { city } = useCurrentUser();
  const query = useHome(city.id);
  const { refresh, isRefreshing } = usePullToRefresh(query.refetch);
  const scrollViewRef = useRef(null);
  useScrollToTop(scrollViewRef);

  return (
    <Screen
      isTab
      headerLeft={<CityButton city={city} />}
      headerRight={
        <>
          <NotificationBell />
          <AccountButton />
        </>
      }
    >
      <ScrollView
        key={city.id}
        ref={scrollViewRef}
        refreshControl={<AppRefreshControl refreshing={isRefreshing} onRefresh={refresh} />}
        contentContainerStyle={styles.content}
      >
        <HomeSearchBar />
        {query.data && <ErrorNotice error={query.error} onRetry={refresh} style={styles.notice} />}
        <QueryView query={query} skeleton={<HomeSkeleton />}>
          {(home) => <HomeSections home={home} />}
        </QueryView>
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.xxl },
  notice: { marginHorizontal: spacing.md },
});

export default HomeScreen;
