import { RATINGS } from '@guzhi/contract/places';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import { colors, radii, spacing } from '../../../constants/theme';
import Stars from './Stars';

const RatingBreakdown = ({ place: { ratingAvg, ratingCount, ratingCounts } }) => {
  const { t } = useTranslation();

  const renderBar = (rating, index) => {
    const count = ratingCounts[index] ?? 0;
    const label = `${t('places.stars', { count: rating })}, ${t('places.reviewCount', { count })}`;
    return (
      <View key={rating} accessible role="img" aria-label={label} style={styles.barRow}>
        <AppText variant="caption" color="textSecondary" style={styles.digits}>
          {rating}
        </AppText>
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${(100 * count) / ratingCount}%` }]} />
        </View>
        <AppText
          variant="caption"
          color="textSecondary"
          align="right"
          style={[styles.digits, styles.count]}
        >
          {ratingCounts[index]}
        </AppText>
      </View>
    );
  };

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <AppText variant="display">{ratingAvg.toFixed(1)}</AppText>
        <Stars rating={ratingAvg} />
      </View>
      <View style={styles.bars}>{RATINGS.map(renderBar).reverse()}</View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  summary: { alignItems: 'center', gap: spacing.xs },
  bars: { flex: 1 },
  barRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  track: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.input },
  bar: { height: 6, borderRadius: radii.pill, backgroundColor: colors.coral },
  digits: { fontVariant: ['tabular-nums'] },
  count: { minWidth: spacing.lg },
});

export default RatingBreakdown;
