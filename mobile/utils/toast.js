import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import i18n from '../locales/i18n';
import { getErrorMessage } from './errorMessages';

/** `type` is `success`, `info` or `error`. */
export const showToast = (text, type = 'success') => {
  Toast.show({ type, text1: text });
  AccessibilityInfo.announceForAccessibility(text);
};

export const showErrorToast = (error) => showToast(getErrorMessage(error, i18n.t), 'error');
