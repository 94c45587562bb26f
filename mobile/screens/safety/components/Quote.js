import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import { colors, spacing } from '../../../constants/theme';

/** Quoted text under a caption, beside a bar in `color`. */
const Quote = ({ caption, color = 'control', children }) => (
  <View style={[styles.quote, { borderLeftColor: colors[color] }]}>
    <AppText variant="caption" color="textSecondary">
      {caption}
    </AppText>
    <AppText variant="small">{children}</AppText>
  </View>
);

const styles = StyleSheet.create({
  quote: { paddingLeft: spacing.gutter, borderLeftWidth: 3 },
});

export default Quote;
