import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import { spacing } from '../../../constants/theme';
import { useLocalizedName } from '../../../hooks/useLocalizedName';
import { CATEGORY_STYLES } from '../categories';
import RatingLabel from './RatingLabel';

const PlaceTitle = ({ place }) => {
  const { t } = useTranslation();
  const getLocalizedName = useLocalizedName();
  const name = getLocalizedName(place);
  const otherName = name === place.nameEn ? place.nameZh : place.nameEn;

  return (
    <View style={styles.title}>
      <View>
        <AppText role="heading" variant="title" selectable>
          {name}
        </AppText>
        {otherName && (
          <AppText variant="small" color="textSecondary" selectable>
            {otherName}
          </AppText>
        )}
      </View>
      <View style={styles.attributes}>
        <RatingLabel place={place} />
        <Badge
          label={t(`places.categories.${place.category}`)}
          {...CATEGORY_STYLES[place.category]}
        />
        {place.serviceLanguages.map((language) => (
          <Badge key={language} label={t(`places.serviceLanguages.${language}`)} />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  title: { gap: spacing.sm },
  attributes: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});

export default PlaceTitle;
