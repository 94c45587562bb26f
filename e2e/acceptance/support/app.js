import { findSignInCode } from '@guzhi/dev/smtpCatcher.js';
import { renderApp } from '@guzhi/mobile/test/renderApp';
import { fillField, requestCode } from '@guzhi/mobile/test/sessionSteps';
import { screen } from '@testing-library/react-native';

import { getMails } from '../../support/backend.js';
import { httpTransport } from './httpTransport.js';

export { fillField, openTab, pressButton } from '@guzhi/mobile/test/sessionSteps';

/** Launches the whole app on the real server: signed in as `user`, or else as a fresh install. */
export const launchApp = ({ user, adapters } = {}) =>
  renderApp({
    server: { transport: httpTransport, token: user?.token },
    isSignedIn: Boolean(user),
    adapters,
  });

/** Signs in on Welcome with the code that arrives over SMTP. */
export const signInWithEmail = async (email) => {
  await requestCode(email);
  await screen.findByLabelText('Code');
  await fillField('Code', findSignInCode(await getMails(email), email));
};
