import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

import i18n from './locales/i18n';

// jest-expo mocks the native side of Expo's modules. These libraries need their own mocks.
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-google-signin/google-signin', () => ({}));
jest.mock('@rnmapbox/maps', () => ({}));
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  isAvailableAsync: async () => false,
}));
jest.mock('expo-notifications', () => ({}));

test('registers a root component that opens Welcome with the native adapters', async () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('./index');
  const [, getRoot] = registerComponent.mock.lastCall;
  const Root = getRoot();

  render(<Root />);

  expect(await screen.findByLabelText(i18n.t('auth.email'))).toBeOnTheScreen();
});
