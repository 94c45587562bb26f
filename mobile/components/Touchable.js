import { Pressable, StyleSheet } from 'react-native';

import { opacities } from '../constants/theme';
import WritePressable from './WritePressable';

/** With `requiresWrite` it dims while offline or suspended, and a tap shows the reason. */
const Touchable = ({
  role = 'button',
  requiresWrite = false,
  disabled,
  style,
  ...pressableProps
}) => {
  const PressableComponent = requiresWrite ? WritePressable : Pressable;

  return (
    <PressableComponent
      role={role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
};

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});

export default Touchable;
