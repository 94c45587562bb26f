import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../constants/theme';
import Touchable from './Touchable';

/** A screen reader treats a pressable card as one control, so nest no other control in it. */
const Card = ({ onPress, label, style, ...viewProps }) =>
  onPress ? (
    <Touchable aria-label={label} onPress={onPress} style={[styles.card, style]} {...viewProps} />
  ) : (
    <View style={[styles.card, style]} {...viewProps} />
  );

const styles = StyleSheet.create({
  card: {
    padding: spacing.md,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
});

export default Card;
