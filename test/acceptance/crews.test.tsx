import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {pressControl} from 'test/app/launchApp';
import {sendMessage, setUpAppFixture} from 'test/crews/appFixture';

const {createMember, launchAndJoin} = setUpAppFixture();

test('acceptance 9: blocking a member removes all of their posts from the feed', async () => {
  const leo = await createMember('Leo');
  const tom = await createMember('Tom', {invite: leo.invite});
  await tom.sendPost('Rackets for sale');
  await leo.sendPost('Rematch on Thursday');
  await tom.sendPost('Last chance');
  await launchAndJoin(leo.link);
  await screen.findByText('Rackets for sale');

  const [menuButton] = screen.getAllByLabelText('Options for Tom’s post');
  fireEvent.press(menuButton);
  await pressControl(/^Block Tom/);
  await pressControl('Block');

  await waitFor(() =>
    expect(screen.queryByText('Rackets for sale')).toBeNull(),
  );
  expect(screen.queryByText('Last chance')).toBeNull();
  expect(screen.getByText('Rematch on Thursday')).toBeOnTheScreen();
});

test('acceptance 10: a post written offline shows pending and is published after reconnecting', async () => {
  const leo = await createMember('Leo');
  const {networkState} = await launchAndJoin(leo.link);
  act(() => networkState.setOnline(false));

  await sendMessage('Court 2 is booked');

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  expect(await act(leo.listPosts)).toEqual([]);

  act(() => networkState.setOnline(true));

  await waitFor(() => expect(screen.queryByText('Pending')).toBeNull());
  expect(screen.getAllByText('Court 2 is booked')).toHaveLength(1);
  expect(await act(leo.listPosts)).toMatchObject([
    {content: {text: 'Court 2 is booked'}},
  ]);
});
