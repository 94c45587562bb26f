import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import { StyleSheet } from 'react-native';

import { radii } from '../constants/theme';

const AppleSignInButton = ({ onPress, style }) => (
  <AppleAuthenticationButton
    buttonType={AppleAuthenticationButtonType.CONTINUE}
    buttonStyle={AppleAuthenticationButtonStyle.WHITE}
    cornerRadius={radii.md}
    onPress={onPress}
    style={[styles.button, style]}
  />
);

const styles = StyleSheet.create({
  button: { width: '100%', height: 48 },
});

export default AppleSignInButton;
