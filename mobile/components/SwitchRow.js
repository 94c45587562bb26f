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
          aria-label={title}
          value={value}
          onValueChange={isBlocked ? showBlockReason : onValueChange}
          disabled={disabled}
          trackColor={TRACK_COLORS}
          thumbColor={colors.text}
          hitSlop={spacing.sm}
          style={isBlocked && styles.blocked}
        />
      }
      {...rowProps}
    />
  );
};

const styles = StyleSheet.create({
  blocked: { opacity: opacities.disabled },
});

export default SwitchRow;
