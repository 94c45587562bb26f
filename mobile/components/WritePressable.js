import { Pressable, StyleSheet } from 'react-native';

import { opacities } from '../constants/theme';
import { useWriteGuard } from '../hooks/useWriteGuard';

/** Touchable's variant for writes. It is separate so that other controls subscribe to nothing. */
const WritePressable = ({ disabled, onPress, style, ...pressableProps }) => {
  const { isBlocked, showBlockReason } = useWriteGuard();
  if (!isBlocked)
    return <Pressable disabled={disabled} onPress={onPress} style={style} {...pressableProps} />;

  // aria-disabled, unlike `disabled`, still lets the tap through.
  return (
    <Pressable
      aria-disabled
      onPress={showBlockReason}
      style={(state) => [style(state), styles.blocked]}
      {...pressableProps}
    />
  );
};

const styles = StyleSheet.create({
  blocked: { opacity: opacities.disabled },
});

export default WritePressable;
