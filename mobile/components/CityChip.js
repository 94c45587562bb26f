import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { useLocalizedName } from '../hooks/useLocalizedName';
import Chip from './Chip';

/** The current city in a tab's header. A tap opens City Picker. */
const CityChip = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getLocalizedName = useLocalizedName();
  const cityName = getLocalizedName(useCurrentUser().city);

  return (
    <View style={styles.container}>
      <Chip
        icon="location"
        label={cityName}
        aria-label={t('home.cityButton', { city: cityName })}
        onPress={() => navigation.navigate('CityPicker')}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flexShrink: 1, marginRight: spacing.sm },
});

export default CityChip;
