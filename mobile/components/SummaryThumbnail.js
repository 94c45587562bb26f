import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { CONTENT_ICONS } from '../constants/contentTypes';
import { colors, radii } from '../constants/theme';
import Icon from './Icon';

/** The image of a content summary, or the icon of its type. */
const SummaryThumbnail = ({ summary: { type, isAvailable, imageUrl } }) => (
  <View style={[styles.thumbnail, !isAvailable && styles.unavailable]} aria-hidden>
    {imageUrl ? (
      <Image source={imageUrl} recyclingKey={imageUrl} style={StyleSheet.absoluteFill} />
    ) : (
      <Icon
        name={isAvailable ? CONTENT_ICONS[type] : 'eye-off-outline'}
        size={22}
        color={isAvailable ? 'primary' : 'textSecondary'}
      />
    )}
  </View>
);

const styles = StyleSheet.create({
  thumbnail: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    overflow: 'hidden',
    backgroundColor: colors.primarySoft,
  },
  unavailable: { backgroundColor: colors.input },
});

export default SummaryThumbnail;
