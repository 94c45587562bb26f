import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

/** Returns every key and value in AsyncStorage as one string. */
export const readDeviceStorage = async () =>
  (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).join('\n');

export const waitUntilStored = (text) =>
  waitFor(async () => expect(await readDeviceStorage()).toContain(text));
