import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

export const pressButton = async (name) =>
  fireEventAsync.press(await screen.findByRole('button', { name, disabled: false }));

export const openTab = async (name) =>
  fireEventAsync.press(await screen.findByRole('tab', { name }));

export const fillField = async (label, text) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);

export const requestCode = async (email) => {
  await fillField('E-mail', email);
  await pressButton('Send code');
};

/** Signs in from Welcome. The fake server accepts every code. */
export const signIn = async (code = '123456') => {
  await requestCode('member@example.com');
  const codeInput = await screen.findByLabelText('Code');
  // Not `fillField`, whose act() scope ends before the new session has restored its cache.
  fireEvent.changeText(codeInput, code);
  await waitFor(() => expect(codeInput).not.toBeOnTheScreen());
};

export const fillRequiredProfile = async ({ displayName, cityName }) => {
  await fillField('Display name', displayName);
  await pressButton('City, Choose your city');
  fireEvent.changeText(await screen.findByPlaceholderText('City name or pinyin'), cityName);
  const [cityRow] = await screen.findAllByRole('button', { name: new RegExp(`^${cityName},`) });
  fireEvent.press(cityRow);
  await screen.findByRole('button', { name: `City, ${cityName}` });
};

export const signOut = async () => {
  await pressButton('Account');
  await pressButton('Settings');
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await screen.findByLabelText('E-mail');
};
