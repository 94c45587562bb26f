import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const SectionHeader = ({ title, actionLabel, onAction, style }) => (
  <View style={[styles.header, style]}>
    <AppText role="heading" variant="heading" style={styles.title}>
      {title}
    </AppText>
    {actionLabel && (
      <Touchable onPress={onAction} style={styles.action}>
        <AppText variant="label" color="primary">
          {actionLabel}
        </AppText>
        <Icon name="chevron-forward" size={14} color="primary" />
      </Touchable>
    )}
  </View>
);

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  title: { flex: 1 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
});

export default SectionHeader;
