import { LinearGradient } from 'expo-linear-gradient';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { gradients } from '../../constants/theme';

/** A screen with one centred message and no header. */
const SystemScreen = ({ children }) => (
  <LinearGradient colors={gradients.screen} style={styles.fill}>
    <SafeAreaView style={styles.fill}>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </SafeAreaView>
  </LinearGradient>
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center' },
});

export default SystemScreen;
