import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import { spacing, typography } from '../../../constants/theme';

const RatingLabel = ({ place: { ratingAvg, ratingCount } }) => {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      {ratingCount > 0 && (
        <>
          <Icon name="star" size={14} color="coral" />
          <AppText variant="label" color="coral" style={styles.average}>
            {ratingAvg.toFixed(1)}
          </AppText>
        </>
      )}
      <AppText variant="caption" color="textSecondary">
        {t('places.reviewCount', { count: ratingCount })}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: typography.label.lineHeight,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
  // Keeps the average from reading as one number with the review count.
  average: { marginRight: spacing.xs },
});

export default RatingLabel;
