import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {launchApp, pressControl, typeText} from 'test/app/launchApp';
import {sendMessage, setUpAppFixture} from 'test/crews/appFixture';

const {createMember, launchAndJoin} = setUpAppFixture();

async function openFeed() {
  const leo = await createMember('Leo');
  await leo.sendPost('Rematch on Thursday');
  const services = await launchAndJoin(leo.link);
  await screen.findByText('Rematch on Thursday');
  return {leo, services};
}

function waitForRemoval(text: string) {
  return waitFor(() => expect(screen.queryByText(text)).toBeNull());
}

test('the feed is readable after a restart without a network', async () => {
  const {leo, services} = await openFeed();
  screen.unmount();
  services.networkState.setOnline(false);

  await launchApp({
    services,
    initialRoute: {name: 'Crew', params: {crewId: leo.invite.crewId}},
  });

  expect(await screen.findByText('Rematch on Thursday')).toBeOnTheScreen();
  expect(screen.getByText(/^You’re offline/)).toBeOnTheScreen();
});

test('a post counts as unread until its notification opens the feed', async () => {
  const {leo, services} = await openFeed();
  await pressControl('Back');
  await act(() => leo.sendPost('Court 2 at 10'));
  await screen.findByLabelText('1 unread post');

  act(() =>
    services.pushGateway.openMessage(services.pushGateway.shownMessages[0]),
  );
  await screen.findByText('Court 2 at 10');
  await pressControl('Back');

  await waitFor(() =>
    expect(screen.queryByLabelText('1 unread post')).toBeNull(),
  );
});

test('a message over the limit stays in the composer and is not sent', async () => {
  await openFeed();

  await typeText('Message the crew', 'a'.repeat(2003));

  expect(screen.getByText(/^3 characters too long/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
});

test('a message that cannot be stored returns to the composer', async () => {
  const {services} = await openFeed();
  jest
    .spyOn(services.keyValueStorage, 'setItem')
    .mockRejectedValueOnce(new Error('disk full'));

  await sendMessage('Not lost');

  expect(await screen.findByText(/^That wasn’t saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message the crew')).toHaveDisplayValue(
    'Not lost',
  );
});

test('a pending post can be cancelled', async () => {
  const {services} = await openFeed();
  act(() => services.networkState.setOnline(false));
  await sendMessage('Never mind');

  await pressControl('Options for Maya’s post');
  await pressControl('Cancel post');

  await waitForRemoval('Never mind');
});

test('the crew list shows a post that is still pending', async () => {
  const {services} = await openFeed();
  act(() => services.networkState.setOnline(false));
  await sendMessage('On my way');

  await pressControl('Back');
  await pressControl('Crews', 'tab');

  expect(await screen.findByText('You: On my way')).toBeOnTheScreen();
  expect(screen.getByText('Pending')).toBeOnTheScreen();
});

test('a member cannot delete another member’s post', async () => {
  await openFeed();

  await pressControl('Options for Leo’s post');

  expect(await screen.findByText('Report')).toBeOnTheScreen();
  expect(screen.queryByText('Delete for everyone')).toBeNull();
});

test.each([
  ['a hidden post', [/Only on this phone/], 'Show'],
  ['a block', [/^Block Leo/, 'Block'], 'Unblock'],
])('Settings undoes %s', async (_name, menuControls, undoControl) => {
  await openFeed();
  await pressControl('Options for Leo’s post');
  for (const control of menuControls) {
    await pressControl(control);
  }
  await waitForRemoval('Rematch on Thursday');
  await pressControl('Back');

  await pressControl('Settings');
  await pressControl(undoControl);
  await pressControl('Back');
  await pressControl('Crews', 'tab');

  expect(await screen.findByText('Leo: Rematch on Thursday')).toBeOnTheScreen();
});

test('leaving returns to the empty Crews tab', async () => {
  await openFeed();
  await pressControl('Members', 'radio');

  await pressControl('Leave crew');
  await screen.findByText('Leave Regulars?');
  fireEvent.press(screen.getAllByRole('button', {name: 'Leave crew'}).at(-1));

  expect(await screen.findByText('Bring your crew together')).toBeOnTheScreen();
});
