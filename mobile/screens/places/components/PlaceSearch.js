import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet } from 'react-native';

import EmptyState from '../../../components/EmptyState';
import PagedList from '../../../components/PagedList';
import Screen from '../../../components/Screen';
import SearchField from '../../../components/SearchField';
import { spacing } from '../../../constants/theme';
import { useCloseOnBlur } from '../../../hooks/useCloseOnBlur';
import { usePlaceSearch } from '../hooks/usePlaces';
import PlaceRow from './PlaceRow';

/** A full-screen dialog that finds a place by name: mount it to open it. */
const PlaceSearch = ({ cityId, onSelect, onClose }) => {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = usePlaceSearch(cityId, searchText);

  useCloseOnBlur(onClose);

  return (
    <Modal
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <Screen title={t('places.picker.title')} onBack={onClose}>
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('places.picker.searchPlaceholder')}
          style={styles.search}
        />
        <PagedList
          query={query}
          renderItem={({ item }) => (
            <PlaceRow place={item} match={item.match} onPress={() => onSelect(item)} />
          )}
          emptyState={
            <EmptyState
              icon="search"
              title={t('places.picker.emptyTitle')}
              message={t('places.picker.emptyMessage')}
            />
          }
        />
      </Screen>
    </Modal>
  );
};

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.md, marginBottom: spacing.sm },
});

export default PlaceSearch;
