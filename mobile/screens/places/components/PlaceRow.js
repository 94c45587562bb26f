import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import MatchedTitle from '../../../components/search/MatchedTitle';
import MatchSnippet from '../../../components/search/MatchSnippet';
import { radii, spacing } from '../../../constants/theme';
import { useLocalizedName } from '../../../hooks/useLocalizedName';
import PlaceCover from './PlaceCover';
import RatingLabel from './RatingLabel';

const PlaceRow = ({ place, match, onPress }) => {
  const getLocalizedName = useLocalizedName();

  return (
    <Card onPress={onPress} style={styles.row}>
      <PlaceCover place={place} iconSize={26} style={styles.cover} />
      <View style={styles.texts}>
        <AppText variant="subheading" numberOfLines={2}>
          <MatchedTitle text={getLocalizedName(place)} match={match} />
        </AppText>
        <RatingLabel place={place} />
        {match?.snippet?.source !== 'place' && (
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {place.address}
          </AppText>
        )}
        <MatchSnippet match={match} />
      </View>
      {onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gutter, padding: spacing.gutter },
  cover: { width: 64, height: 64, borderRadius: radii.md },
  texts: { flex: 1 },
});

export default PlaceRow;
