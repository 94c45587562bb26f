import { fillRequiredProfile } from '@guzhi/mobile/test/sessionSteps';
import { screen } from '@testing-library/react-native';

import { createEmail } from '../support/backend.js';
import { launchApp, pressButton, signInWithEmail } from './support/app.js';

test('check 1: onboarding with only a name and a city opens Home with the empty-city prompts', async () => {
  await launchApp();
  await signInWithEmail(createEmail());

  await fillRequiredProfile({ displayName: '小梅', cityName: 'Winnipeg' });
  await pressButton('Get started');

  expect(await screen.findByText('Be the first to post here')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Write the first post' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Winnipeg, change city' })).toBeOnTheScreen();
});
