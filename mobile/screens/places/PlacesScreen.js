import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import CityChip from '../../components/CityChip';
import FloatingButton from '../../components/FloatingButton';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import SearchButton from '../search/components/SearchButton';
import PlaceFilters from './components/PlaceFilters';
import PlaceGrid from './components/PlaceGrid';
import PlaceMap from './components/PlaceMap';
import { usePlaceFilter } from './hooks/usePlaceFilter';

const PlacesScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { filter, updateFilter } = usePlaceFilter();
  const [isMapSelected, setIsMapSelected] = useState(false);
  const openPlaceForm = () => navigation.navigate('PlaceForm');

  // A new key starts the list at the top.
  const grid = (
    <PlaceGrid
      key={[filter.cityId, filter.category, filter.serviceLanguage, filter.sort].join()}
      filter={filter}
      onAddPlace={openPlaceForm}
    />
  );

  const headerRight = (
    <>
      <CityChip />
      <SearchButton type="place" />
      <IconButton
        icon={isMapSelected ? 'grid-outline' : 'map-outline'}
        label={t(isMapSelected ? 'places.showList' : 'places.showMap')}
        onPress={() => setIsMapSelected(!isMapSelected)}
      />
    </>
  );

  return (
    <Screen isTab title={t('places.title')} headerRight={headerRight}>
      <PlaceFilters filter={filter} onChange={updateFilter} />
      {isMapSelected ? <PlaceMap filter={filter} fallback={grid} /> : grid}
      <FloatingButton label={t('places.add')} onPress={openPlaceForm} requiresWrite />
    </Screen>
  );
};

export default PlacesScreen;
