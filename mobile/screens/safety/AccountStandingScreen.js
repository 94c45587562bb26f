import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../components/EmptyState';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import DecisionCard from './components/DecisionCard';
import { useDecisions } from './hooks/useDecisions';

const AccountStandingScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const query = useDecisions();

  const openAppeal = useCallback(
    (decision) => navigation.navigate('Appeal', { decision }),
    [navigation],
  );
  const renderItem = useCallback(
    ({ item }) => <DecisionCard decision={item} onAppeal={openAppeal} />,
    [openAppeal],
  );

  return (
    <Screen title={t('safety.standing.title')}>
      <PagedList
        query={query}
        renderItem={renderItem}
        emptyState={
          <EmptyState
            icon="shield-checkmark-outline"
            title={t('safety.standing.emptyTitle')}
            message={t('safety.standing.emptyMessage')}
          />
        }
      />
    </Screen>
  );
};

export default AccountStandingScreen;
