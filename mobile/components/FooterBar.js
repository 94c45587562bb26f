import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../constants/theme';

const FooterBar = (viewProps) => <View style={styles.bar} {...viewProps} />;

const styles = StyleSheet.create({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.gutter,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
});

export default FooterBar;
