import {act, screen} from '@testing-library/react-native';

import {appendAction} from 'features/matches';
import {
  createFrameDecoder,
  encodeMessage,
  phoneMessageSchema,
  type PhoneMessage,
} from 'features/watch';
import type {InitialRoute} from 'scenes';
import type {WatchStatus} from 'services/watchLink';
import {flushUpdates, launchApp, pressControl} from 'test/app/launchApp';
import {readPoints, tapRallies} from 'test/app/liveScore';
import {createFakeServices} from 'test/fakes';

async function launchWithWatch(status: WatchStatus, route: InitialRoute) {
  const services = createFakeServices();
  const {watchLink} = services;
  const messages: PhoneMessage[] = [];
  const decodeFrame = createFrameDecoder(phoneMessageSchema);
  watchLink.setStatus(status);
  watchLink.sentFrames.subscribe(({text}) =>
    messages.push(decodeFrame(text).message),
  );
  await launchApp({services, initialRoute: route});
  return {watchLink, messages};
}

/** Hands a match over, and answers as a watch on which team A has won one rally. */
async function startOnWatch() {
  const {watchLink, messages} = await launchWithWatch('reachable', {
    name: 'MatchSetup',
  });
  await pressControl('On watch');
  const handover = messages.find(({type}) => type === 'handover');
  const rally = {type: 'rally', winner: 'A'} as const;
  const match = appendAction(handover.match, rally, Date.now());
  const [frame] = encodeMessage({type: 'snapshot', revision: 2, match});
  act(() => watchLink.receiveFrame(frame.text));
  await flushUpdates();
  return watchLink;
}

test('Match Setup offers no watch when none is paired', async () => {
  await launchWithWatch('unpaired', {name: 'MatchSetup'});

  expect(screen.getByRole('button', {name: 'Start'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'On watch'})).toBeNull();
});

test('an unanswered handover asks to open the watch app', async () => {
  await launchWithWatch('unreachable', {name: 'MatchSetup'});

  await pressControl('On watch');

  expect(
    await screen.findByText('Open Rallycall on your watch to start.'),
  ).toBeOnTheScreen();
});

test('Live Score keeps the last score when the link drops', async () => {
  const watchLink = await startOnWatch();

  act(() => watchLink.setStatus('unreachable'));

  expect(
    await screen.findByText('Watch disconnected – last score shown'),
  ).toBeOnTheScreen();
  expect(readPoints()).toBe('15-0');
});

test('after a confirmed takeover the phone scores on from the last score', async () => {
  await startOnWatch();

  await pressControl('Score here');
  await pressControl('Score on this phone');
  await tapRallies('B');

  expect(readPoints()).toBe('15-15');
});

test('Settings says when the watch app is missing', async () => {
  await launchWithWatch('notInstalled', {name: 'Settings'});

  expect(screen.getByText('Rallycall isn’t on your watch')).toBeOnTheScreen();
});
