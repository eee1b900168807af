import {act, screen} from '@testing-library/react-native';

import {abandonMatch, appendAction} from 'features/matches';
import {
  createFrameDecoder,
  encodeMessage,
  phoneMessageSchema,
  EMPTY_WATCH_SESSION,
  startWatchMatch,
  type PhoneMessage,
  type WatchMessage,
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

async function receiveMessage(watchLink, message: WatchMessage) {
  const [frame] = encodeMessage(message);
  act(() => watchLink.receiveFrame(frame.text));
  await flushUpdates();
}

/** Hands a match over to a watch that answers with another live match. */
async function startOnBusyWatch() {
  const {watchLink} = await launchWithWatch('reachable', {name: 'MatchSetup'});
  await pressControl('On watch');
  const {match} = startWatchMatch(
    EMPTY_WATCH_SESSION,
    'other',
    Date.now(),
  ).openMatch;
  await receiveMessage(watchLink, {type: 'snapshot', revision: 1, match});
  return {watchLink, otherMatch: match};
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
  await receiveMessage(watchLink, {type: 'snapshot', revision: 2, match});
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

test('a handover launches the watch app', async () => {
  const {watchLink} = await launchWithWatch('unreachable', {
    name: 'MatchSetup',
  });

  await pressControl('On watch');

  expect(watchLink.getLaunchCount()).toBe(1);
});

test('a handover to a watch with another live match asks to end that match', async () => {
  await startOnBusyWatch();

  expect(
    screen.getByText('End the other match on your watch to start.'),
  ).toBeOnTheScreen();
});

test('the request to end the other match disappears when that match ends', async () => {
  const {watchLink, otherMatch} = await startOnBusyWatch();

  const match = abandonMatch(otherMatch, Date.now());
  await receiveMessage(watchLink, {type: 'snapshot', revision: 2, match});

  expect(screen.queryByText(/^End the other match/)).toBeNull();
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
