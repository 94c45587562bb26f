import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import SelectField from '../../../components/SelectField';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useLocalizedName } from '../../../hooks/useLocalizedName';

/** Opens the City Picker, which returns its choice in this screen's `pickedCity` parameter. */
const CityField = ({ control }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const user = useCurrentUser();
  const getLocalizedName = useLocalizedName();
  const { field, fieldState } = useController({ control, name: 'cityId' });
  const { value: cityId, onChange } = field;
  const pickedCity = route.params?.pickedCity;
  const city = pickedCity ?? user.city;

  useEffect(() => {
    if (pickedCity) onChange(pickedCity.id);
  }, [pickedCity, onChange]);

  return (
    <SelectField
      label={t('onboarding.city')}
      icon="location-outline"
      value={city && getLocalizedName(city)}
      placeholder={t('onboarding.cityPlaceholder')}
      error={fieldState.error?.message}
      onPress={() => navigation.navigate('CityPicker', { returnTo: route.name, cityId })}
    />
  );
};

export default CityField;
