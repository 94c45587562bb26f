import { fireEventAsync, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../test/renderApp';
import { pressButton } from '../test/sessionSteps';
import MenuButton from './MenuButton';

const ACTIONS = [{ label: 'Delete', confirmation: { title: 'Delete it?' }, onPress: () => {} }];

const openSheet = async (title) => {
  const { adapters } = await renderWithProviders(
    <MenuButton icon="menu" label="Open" title={title} actions={ACTIONS} />,
  );
  await pressButton('Open');
  await screen.findByText('Cancel');
  return adapters.screenReader;
};

// Without layout, the library never finishes the opening animation.
const finishOpening = () => fireEventAsync(screen.getByRole('heading'), 'change', 0);

test('moves the screen-reader focus to its title', async () => {
  const { moveFocus } = await openSheet('Title');

  await finishOpening();

  expect(moveFocus.mock.lastCall[0].props.children).toBe('Title');
});

test('moves the screen-reader focus to a default heading when it has no title', async () => {
  const { moveFocus } = await openSheet();

  await finishOpening();

  expect(moveFocus.mock.lastCall[0].props['aria-label']).toBe('More options');
});

describe('the screen behind a sheet', () => {
  const queryOpenButton = () => screen.queryByRole('button', { name: 'Open' });

  test('is hidden from screen readers', async () => {
    await openSheet();

    expect(queryOpenButton()).toBeNull();
  });

  test('stays hidden when a confirmation replaces the menu', async () => {
    await openSheet();

    await pressButton('Delete');
    await screen.findByText('Delete it?');

    expect(queryOpenButton()).toBeNull();
  });

  test('is accessible again after the sheet closes', async () => {
    await openSheet();

    await pressButton('Cancel');

    expect(queryOpenButton()).toBeOnTheScreen();
  });
});
