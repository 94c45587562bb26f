import { ScrollView, StyleSheet } from 'react-native';

import Screen from '../../../components/Screen';
import { spacing } from '../../../constants/theme';

const ScrollScreen = ({ children, ...screenProps }) => (
  <Screen {...screenProps}>
    <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
  </Screen>
);

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
});

export default ScrollScreen;
