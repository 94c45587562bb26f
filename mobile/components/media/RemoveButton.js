import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import Icon from '../Icon';
import Touchable from '../Touchable';

/** A small cross in the top right corner of a picture, inside a full-size touch target. */
const RemoveButton = ({ label, onPress, style }) => (
  <Touchable aria-label={label} onPress={onPress} style={[styles.button, style]}>
    <View style={styles.circle}>
      <Icon name="close" size={16} />
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  circle: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.control,
    backgroundColor: colors.scrim,
  },
});

export default RemoveButton;
