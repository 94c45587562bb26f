import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import FadeIn from '../../components/FadeIn';
import Screen from '../../components/Screen';
import { spacing } from '../../constants/theme';
import EmailSignInCard from './components/EmailSignInCard';
import InterfaceLanguageToggle from './components/InterfaceLanguageToggle';
import ProviderButtons from './components/ProviderButtons';
import TermsNotice from './components/TermsNotice';
import WelcomeHeader from './components/WelcomeHeader';

// The height of what follows the input in the card, which keeps its button above the keyboard.
const KEYBOARD_OFFSET = 130;

const WelcomeScreen = () => (
  <Screen hasHeader={false} avoidsKeyboard={false}>
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <InterfaceLanguageToggle style={styles.languageToggle} />
      <View style={styles.main}>
        <FadeIn>
          <WelcomeHeader />
        </FadeIn>
        <FadeIn delayMs={120} style={styles.signIn}>
          <EmailSignInCard />
          <ProviderButtons />
          <TermsNotice />
        </FadeIn>
      </View>
    </KeyboardAwareScrollView>
  </Screen>
);

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.md },
  languageToggle: { alignSelf: 'flex-end' },
  main: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl, paddingBottom: spacing.lg },
  signIn: { gap: spacing.md },
});

export default WelcomeScreen;
