import { RATINGS } from '@guzhi/contract/places';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Field from '../../../components/Field';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { sizes, spacing } from '../../../constants/theme';
import { playLightHaptic } from '../../../utils/haptics';

const RatingField = ({ control }) => {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'rating' });
  const label = t('places.reviews.ratingLabel');

  const selectRating = (rating) => {
    playLightHaptic();
    onChange(rating);
  };

  return (
    <Field label={label} error={fieldState.error && t('places.reviews.ratingRequired')}>
      <View style={styles.row}>
        <View role="radiogroup" aria-label={label} style={styles.stars}>
          {RATINGS.map((rating) => (
            <Touchable
              key={rating}
              role="radio"
              aria-checked={rating === value}
              aria-label={t('places.stars', { count: rating })}
              onPress={() => selectRating(rating)}
              style={styles.star}
            >
              <Icon
                name={rating <= value ? 'star' : 'star-outline'}
                size={34}
                color={rating <= value ? 'coral' : 'textSecondary'}
              />
            </Touchable>
          ))}
        </View>
        {value !== null && (
          <AppText variant="label" color="coral">
            {t(`places.ratingLabels.${value}`)}
          </AppText>
        )}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
  stars: { flexDirection: 'row' },
  star: { width: sizes.touchTarget, height: sizes.touchTarget, justifyContent: 'center' },
});

export default RatingField;
