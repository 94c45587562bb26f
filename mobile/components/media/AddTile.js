import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';

const AddTile = ({ icon, label, isLoading, onPress, style }) => (
  <Touchable
    aria-label={label}
    aria-busy={isLoading}
    disabled={isLoading}
    onPress={onPress}
    style={[styles.tile, style]}
  >
    {isLoading ? (
      <ActivityIndicator color={colors.primary} aria-hidden />
    ) : (
      <Icon name={icon} size={28} color="primary" />
    )}
    <AppText variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.4}>
      {label}
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.control,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
});

export default AddTile;
