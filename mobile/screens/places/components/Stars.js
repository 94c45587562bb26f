import { RATINGS } from '@guzhi/contract/places';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Icon from '../../../components/Icon';

const getStarIcon = (fraction) => {
  if (fraction >= 0.75) return 'star';
  return fraction >= 0.25 ? 'star-half' : 'star-outline';
};

const Stars = ({ rating, size = 14 }) => {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="img"
      aria-label={t('places.stars', { count: rating })}
      style={styles.row}
    >
      {RATINGS.map((value, index) => (
        <Icon key={value} name={getStarIcon(rating - index)} size={size} color="coral" />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 2 },
});

export default Stars;
