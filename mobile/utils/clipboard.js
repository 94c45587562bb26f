import { setStringAsync } from 'expo-clipboard';

import i18n from '../locales/i18n';
import { showErrorToast, showToast } from './toast';

export const copyText = (text) =>
  setStringAsync(text).then(() => showToast(i18n.t('common.copied')), showErrorToast);
