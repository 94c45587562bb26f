import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import { spacing } from '../../constants/theme';
import { usePositionRequest } from '../../hooks/usePositionRequest';
import CityRow from './components/CityRow';
import { useCitySearch } from './hooks/useCitySearch';
import { useCitySelection } from './hooks/useCitySelection';

const CityPickerScreen = () => {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const { position, failure, isLocating, requestPosition } = usePositionRequest();
  const { mode, query } = useCitySearch({ searchText, position });
  const { selectCity, selectedCityId, savingCityId } = useCitySelection();

  const renderCity = ({ item: city }) => (
    <CityRow
      city={city}
      isSelected={city.id === selectedCityId}
      isSaving={city.id === savingCityId}
      onSelect={selectCity}
    />
  );

  const listHeader = (
    <View style={styles.listHeader}>
      <Button
        variant="ghost"
        icon="navigate"
        label={t('cities.useLocation')}
        isLoading={isLocating}
        onPress={() => requestPosition()}
        style={styles.locationButton}
      />
      {failure && <Notice icon="location-outline" text={t(`cities.locationFailures.${failure}`)} />}
      {query.items.length > 0 && (
        <AppText variant="label" color="textSecondary" role="heading">
          {t(mode === 'nearby' ? 'cities.nearby' : 'cities.popular')}
        </AppText>
      )}
    </View>
  );

  return (
    <Screen title={t('cities.title')}>
      <View style={styles.search}>
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('cities.searchPlaceholder')}
        />
      </View>
      <PagedList
        query={query}
        renderItem={renderCity}
        gap={0}
        header={mode === 'matching' ? null : listHeader}
        emptyState={
          <EmptyState
            icon="earth-outline"
            title={t('cities.emptyTitle')}
            message={t('cities.emptyMessage')}
            actionLabel={t('cities.clearSearch')}
            onAction={() => setSearchText('')}
          />
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  listHeader: { gap: spacing.sm },
  locationButton: { justifyContent: 'flex-start', paddingHorizontal: 0 },
});

export default CityPickerScreen;
