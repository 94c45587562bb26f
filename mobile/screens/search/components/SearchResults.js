import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../../components/EmptyState';
import PagedList from '../../../components/PagedList';
import { useSearchResults } from '../hooks/useSearchResults';
import SearchResult from './SearchResult';

const renderItem = ({ item }) => <SearchResult result={item} />;

const SearchResults = ({ cityId, type, searchText }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useSearchResults({ cityId, type, q: searchText });

  const emptyState = (
    <EmptyState
      icon="search-outline"
      title={t(`search.empty.titles.${type}`)}
      message={t('search.empty.message', { searchText })}
      actionLabel={t('search.empty.action')}
      onAction={() => navigation.navigate('ComposePost', { initialTitle: searchText })}
      requiresWrite
    />
  );

  // A new key starts the list at the top.
  return (
    <PagedList key={searchText} query={query} renderItem={renderItem} emptyState={emptyState} />
  );
};

export default SearchResults;
