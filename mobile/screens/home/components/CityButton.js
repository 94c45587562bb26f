import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { sizes, spacing } from '../../../constants/theme';
import { useLocalizedName } from '../../../hooks/useLocalizedName';

const CityButton = ({ city }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getLocalizedName = useLocalizedName();
  const cityName = getLocalizedName(city);

  return (
    <Touchable
      aria-label={t('home.cityButton', { city: cityName })}
      onPress={() => navigation.navigate('CityPicker')}
      style={styles.button}
    >
      <Icon name="location" color="primary" />
      <AppText variant="title" numberOfLines={1} style={styles.name}>
        {cityName}
      </AppText>
      <Icon name="chevron-down" size={16} color="textSecondary" />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  name: { flexShrink: 1 },
});

export default CityButton;
