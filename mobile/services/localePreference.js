import AsyncStorage from '@react-native-async-storage/async-storage';

import { applyLocale } from '../locales/i18n';

const STORAGE_KEY = 'guzhi.locale';

/** Applies the locale last used on this device. On first launch the device's own stays. */
export const restoreLocalePreference = async () => {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  if (json) await applyLocale(JSON.parse(json));
};

export const setLocalePreference = ({ language, chineseScript }) => {
  applyLocale({ language, chineseScript });
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ language, chineseScript }));
};
