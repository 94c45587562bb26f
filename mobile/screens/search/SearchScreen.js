import { CONTENT_TYPES } from '@guzhi/contract/common';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import SegmentedTabs from '../../components/SegmentedTabs';
import { spacing } from '../../constants/theme';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useLocalizedName } from '../../hooks/useLocalizedName';
import SearchResults from './components/SearchResults';
import SearchSuggestions from './components/SearchSuggestions';
import { useRecentSearches } from './hooks/useRecentSearches';
import { useSearchText } from './hooks/useSearchText';

const SearchScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const getLocalizedName = useLocalizedName();
  const { city } = useCurrentUser();
  const [type, setType] = useState(route.params?.type ?? 'post');
  const { addRecentSearch } = useRecentSearches();
  const { input, setInput, submitInput, searchText } = useSearchText({ onSubmit: addRecentSearch });

  // Results appear during typing, so many users open one without pressing the search key.
  useEffect(
    () => navigation.addListener('blur', () => addRecentSearch(searchText)),
    [addRecentSearch, navigation, searchText],
  );

  const selectSuggestion = (text) => {
    Keyboard.dismiss();
    submitInput(text);
  };

  const searchField = (
    <SearchField
      value={input}
      onChangeText={setInput}
      onSubmitEditing={() => submitInput(input)}
      placeholder={t('search.placeholder', { city: getLocalizedName(city) })}
      autoFocus
      style={styles.field}
    />
  );

  return (
    <Screen headerLeft={searchField}>
      <SegmentedTabs
        options={CONTENT_TYPES.map((value) => ({ value, label: t(`search.types.${value}`) }))}
        value={type}
        onChange={setType}
        style={styles.tabs}
      />
      {searchText ? (
        <SearchResults key={type} cityId={city.id} type={type} searchText={searchText} />
      ) : (
        <SearchSuggestions cityId={city.id} onSelect={selectSuggestion} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  field: { flex: 1, marginVertical: spacing.sm },
  tabs: { marginHorizontal: spacing.md, marginTop: spacing.xs, marginBottom: spacing.sm },
});

export default SearchScreen;
