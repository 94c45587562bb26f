import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { gradients } from '../constants/theme';
import FooterBar from './FooterBar';
import ScreenHeader from './ScreenHeader';
import StatusBanner from './StatusBanner';

/** The frame of every screen. It neither pads nor scrolls `children`. */
const Screen = ({
  isTab = false,
  hasHeader = true,
  avoidsKeyboard = !isTab,
  footer,
  children,
  ...headerProps
}) => {
  const insets = useSafeAreaInsets();
  const insetStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    // On a tab, the tab bar takes the bottom inset.
    paddingBottom: isTab ? 0 : insets.bottom,
  };

  return (
    <LinearGradient colors={gradients.screen} style={[styles.fill, insetStyle]}>
      {hasHeader && <ScreenHeader isTab={isTab} {...headerProps} />}
      <StatusBanner />
      <KeyboardAvoidingView behavior="padding" enabled={avoidsKeyboard} style={styles.fill}>
        <View style={styles.fill}>{children}</View>
        {footer && <FooterBar>{footer}</FooterBar>}
      </KeyboardAvoidingView>
    </LinearGradient>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

export default Screen;
