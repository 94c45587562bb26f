import { StyleSheet, View } from 'react-native';

import Icon from '../../../components/Icon';
import Thumbnail from '../../../components/media/Thumbnail';
import { colors, withAlpha } from '../../../constants/theme';
import { CATEGORY_STYLES } from '../categories';

/** A place's first photo, or its category's icon. `style` gives the size. */
const PlaceCover = ({ place, iconSize, style }) => {
  const photo = place.photos[0] ?? place.reviewPhotos?.[0];
  if (photo) return <Thumbnail media={photo} style={style} />;

  const { icon, color } = CATEGORY_STYLES[place.category];
  return (
    <View style={[styles.tile, { backgroundColor: withAlpha(colors[color], 0.14) }, style]}>
      <Icon name={icon} size={iconSize} color={color} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});

export default PlaceCover;
