import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../constants/theme';
import AppText from './AppText';
import Card from './Card';

const RowGroup = ({ title, style, children }) => (
  <View style={[styles.group, style]}>
    {title && (
      <AppText role="heading" variant="label" color="textSecondary" style={styles.title}>
        {title}
      </AppText>
    )}
    <Card style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divider}>
          {row}
        </View>
      ))}
    </Card>
  </View>
);

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  title: { paddingHorizontal: spacing.xs },
  card: { padding: 0 },
  divider: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.border },
});

export default RowGroup;
