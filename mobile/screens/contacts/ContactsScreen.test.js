import { createFakeServer } from '@guzhi/dev/fakeServer/createFakeServer';
import { buildContact, buildMember } from '@guzhi/dev/fakeServer/peopleFactories';
import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { renderScreen } from '../../test/renderApp';
import { fillField, pressButton } from '../../test/sessionSteps';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const openRequestForm = async (records) => {
  const member = buildMember();
  const server = createFakeServer({ records: { members: [member], ...records } });
  await renderScreen('Profile', { server, params: { id: member.id } });
  await pressButton('Swap contacts');
  await fillField('Say hello', 'Hello!');
  return server;
};

const renderContact = (state) =>
  renderScreen('Contacts', {
    server: createFakeServer({ records: { contacts: [buildContact({ state })] } }),
    params: { state },
  });

describe('the request form', () => {
  it('returns to a profile that shows the sent request', async () => {
    await openRequestForm();
    await fillField('Your WeChat ID', 'test_member');

    await pressButton('Send request');

    expect(await screen.findByText('Request sent')).toBeOnTheScreen();
  });

  it('requires a WeChat ID or a phone number', async () => {
    await openRequestForm();

    await pressButton('Send request');

    expect(await screen.findByText('Enter a WeChat ID or a phone number.')).toBeOnTheScreen();
  });

  it('clears the error for missing details when a phone number is typed', async () => {
    const errorText = 'Enter a WeChat ID or a phone number.';
    await openRequestForm();
    await pressButton('Send request');
    await screen.findByText(errorText);

    await fillField('Your phone number', '416 555 0123');

    await waitFor(() => expect(screen.queryByText(errorText)).toBeNull());
  });

  it('adds the details that the user last gave to the typed note', async () => {
    await openRequestForm({ ownContactDetails: [{ wechatId: 'test_member', phone: null }] });

    expect(await screen.findByDisplayValue('test_member')).toBeOnTheScreen();
    expect(screen.getByLabelText('Say hello')).toHaveDisplayValue('Hello!');
  });

  it('keeps the note after a timeout', async () => {
    const server = await openRequestForm();
    await fillField('Your phone number', '416 555 0123');
    server.failNext('POST /contacts', 'timeout');

    await pressButton('Send request');
    await screen.findByText('That took too long. Please try again.');

    expect(screen.getByLabelText('Say hello')).toHaveDisplayValue('Hello!');
  });
});

describe('Contacts', () => {
  it("shows the sender's details after accepting", async () => {
    await renderContact('received');
    await pressButton('Accept');
    await fillField('Your WeChat ID', 'test_member');

    await pressButton('Accept and swap');

    expect(await screen.findByText('listed_member')).toBeOnTheScreen();
  });

  it('copies a WeChat ID', async () => {
    await renderContact('accepted');

    await pressButton('Copy WeChat ID');

    expect(setStringAsync).toHaveBeenCalledWith('listed_member');
  });

  it.each([
    ['received', 'Decline', 'Decline request', 'No requests to answer'],
    ['sent', 'Withdraw', 'Withdraw request', 'No requests waiting'],
    ['accepted', 'Stop sharing', 'Yes, stop sharing', 'No contacts yet'],
  ])(
    'removes a contact in state %s after "%s" is confirmed',
    async (state, label, confirmLabel, expectedText) => {
      await renderContact(state);
      await pressButton(label);

      await pressButton(confirmLabel);

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
  );
});
