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
  // A search result shows the name that matched, whatever its language.
  const name = match?.titles.length === 1 ? match.titles[0].text : getLocalizedName(place);
  const isAddressMatch = match?.snippet?.source === 'place';

  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.row}>
        <PlaceCover place={place} iconSize={26} style={styles.cover} />
        <View style={styles.texts}>
          <AppText variant="subheading" numberOfLines={2}>
            <MatchedTitle text={name} match={match} />
          </AppText>
          <RatingLabel place={place} />
          {isAddressMatch ? (
            <MatchSnippet match={match} />
          ) : (
            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
              {place.address}
            </AppText>
          )}
        </View>
        {onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />}
      </View>
      {!isAddressMatch && <MatchSnippet match={match} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.gutter },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gutter },
  cover: { width: 64, height: 64, borderRadius: radii.md },
  texts: { flex: 1 },
});

export default PlaceRow;
