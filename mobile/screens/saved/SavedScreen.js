import { CONTENT_TYPES } from '@guzhi/contract/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ChipRow from '../../components/ChipRow';
import EmptyState from '../../components/EmptyState';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import SavedItemRow from './components/SavedItemRow';
import { useSavedItems } from './hooks/useSavedItems';

const renderItem = ({ item }) => <SavedItemRow item={item} />;

const SavedScreen = () => {
  const { t } = useTranslation();
  const [type, setType] = useState(null);
  const { data, error, isPaused, refetch } = useSavedItems({ staleTime: 0 });
  const { refresh, isRefreshing } = usePullToRefresh(refetch);

  const options = [
    { value: null, label: t('saved.all') },
    ...CONTENT_TYPES.map((value) => ({ value, label: t(`search.types.${value}`) })),
  ];

  return (
    <Screen title={t('saved.title')}>
      <ChipRow label={t('saved.filter')} options={options} value={type} onChange={setType} />
      <PagedList
        key={type}
        query={{ firstPage: data, error, isPaused, refetch, refresh, isRefreshing }}
        items={(data ?? []).filter((item) => !type || item.type === type)}
        renderItem={renderItem}
        emptyState={
          <EmptyState
            icon="bookmark-outline"
            title={t(`saved.empty.titles.${type ?? 'all'}`)}
            message={t('saved.empty.message')}
          />
        }
      />
    </Screen>
  );
};

export default SavedScreen;
