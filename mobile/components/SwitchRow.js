import { StyleSheet, Switch } from 'react-native';

import { colors, opacities, spacing } from '../constants/theme';
import { useWriteGuard } from '../hooks/useWriteGuard';
import ListRow from './ListRow';

const TRACK_COLORS = { false: colors.control, true: colors.primary };

const SwitchRow = ({
  title,
  value,
  onValueChange,
  disabled,
  requiresWrite = false,
  ...rowProps
}) => {
  const { isBlocked, showBlockReason } = useWriteGuard(requiresWrite);

  return (
    <ListRow
      title={title}
      right={
        <Switch
          accessibilityLabel={title}
          value={value}
          onValueChange={isBlocked ? showBlockReason : onValueChange}
          disabled={disabled}
          trackColor={TRACK_COLORS}
          thumbColor={colors.text}
          hitSlop={spacing.sm}
          style={[styles.switch, isBlocked && styles.blocked]}
        />
      }
      {...rowProps}
    />
  );
};

const styles = StyleSheet.create({
  // On iOS, Switch sets `alignSelf: 'flex-start'`, which moves it to the top of the row.
  switch: { alignSelf: 'center' },
  blocked: { opacity: opacities.disabled },
});

export default SwitchRow;
