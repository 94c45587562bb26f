import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { colors, gradients, radii, sizes, spacing } from '../constants/theme';
import Icon from './Icon';
import Touchable from './Touchable';

const FloatingButton = ({ icon = 'add', label, ...touchableProps }) => (
  <Touchable aria-label={label} style={styles.button} {...touchableProps}>
    <LinearGradient colors={gradients.primary} style={styles.circle}>
      <Icon name={icon} size={28} color="onPrimary" />
    </LinearGradient>
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    borderRadius: radii.pill,
    boxShadow: `0 4px 16px ${colors.scrim}`,
  },
  circle: {
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.floatingButton / 2,
  },
});

export default FloatingButton;
