import { StyleSheet, View } from 'react-native';

import Button from '../../../components/Button';
import { spacing } from '../../../constants/theme';
import { useHostActions } from '../hooks/useHostActions';

const BUTTON_COUNT = 2;

/** Event Detail's footer for the host. The header's menu has every action. */
const HostBar = ({ event }) => {
  const actions = useHostActions(event).slice(0, BUTTON_COUNT);

  return (
    <View style={styles.row}>
      {actions.map(({ label, onPress }, index) => (
        <Button
          key={label}
          label={label}
          variant={index === 0 ? 'primary' : 'secondary'}
          onPress={onPress}
          requiresWrite
          style={styles.button}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row-reverse', gap: spacing.gutter },
  button: { flex: 1, paddingHorizontal: spacing.sm },
});

export default HostBar;
