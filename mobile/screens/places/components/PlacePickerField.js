import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import IconButton from '../../../components/IconButton';
import SelectField from '../../../components/SelectField';
import { useLocalizedName } from '../../../hooks/useLocalizedName';
import PlaceSearch from './PlaceSearch';

/** Picks one of a city's places. `place` is `{id, nameZh, nameEn}` or null. */
const PlacePickerField = ({ cityId, place, onChange, ...fieldProps }) => {
  const { t } = useTranslation();
  const getLocalizedName = useLocalizedName();
  const [isSearching, setIsSearching] = useState(false);
  const name = place && getLocalizedName(place);

  const selectPlace = ({ id, nameZh, nameEn }) => {
    onChange({ id, nameZh, nameEn });
    setIsSearching(false);
  };

  return (
    <View style={styles.row}>
      <SelectField
        icon="location"
        value={name}
        onPress={() => setIsSearching(true)}
        style={styles.field}
        {...fieldProps}
      />
      {place && (
        <IconButton
          icon="close-circle"
          color="textSecondary"
          label={t('common.remove', { name })}
          onPress={() => onChange(null)}
        />
      )}
      {isSearching && (
        <PlaceSearch cityId={cityId} onSelect={selectPlace} onClose={() => setIsSearching(false)} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  field: { flex: 1 },
});

export default PlacePickerField;
