import { findSignInCode } from '@guzhi/dev/smtpCatcher.js';
import { renderApp } from '@guzhi/mobile/test/renderApp';
import { screen, userEvent } from '@testing-library/react-native';

import { getMails } from '../../support/backend.js';
import { httpTransport } from './httpTransport.js';

/** Launches the whole app on the real server: signed in as `user`, or else as a fresh install. */
export const launchApp = ({ user, adapters } = {}) =>
  renderApp({
    server: { transport: httpTransport, token: user?.token },
    isSignedIn: Boolean(user),
    adapters,
  });

export const pressButton = async (name) =>
  userEvent.press(await screen.findByRole('button', { name, disabled: false }));

export const openTab = async (name) => userEvent.press(await screen.findByRole('tab', { name }));

export const fillField = async (label, text) =>
  userEvent.paste(await screen.findByLabelText(label), text);

/** Signs in on Welcome with the code that arrives over SMTP. */
export const signInWithEmail = async (email) => {
  await fillField('E-mail', email);
  await pressButton('Send code');
  await screen.findByLabelText('Code');
  await fillField('Code', findSignInCode(await getMails(email), email));
};
