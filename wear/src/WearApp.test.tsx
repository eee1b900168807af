import {act, fireEvent, render, screen} from '@testing-library/react-native';

import {encodeMessage} from 'features/watch';
import {MATCH_START} from 'test/builders/matches';
import {
  createFakeWatchDisk,
  createFakeWearServices,
} from 'test/fakes/fakeWearServices';

import {createWatchController} from './session/watchController';
import {WearApp} from './WearApp';

const RALLY_DURATION_MS = 20_000;
const INPUT_DELAY_MS = 400;

beforeEach(() => {
  jest.useFakeTimers({
    now: MATCH_START,
    doNotFake: ['setImmediate', 'nextTick'],
  });
});
afterEach(() => jest.useRealTimers());

function advanceClock(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

const flushUpdates = () => act(() => new Promise(setImmediate));

async function launchWatchApp(services = createFakeWearServices()) {
  const controller = createWatchController(services);
  render(<WearApp controller={controller} display={services.display} />);
  await flushUpdates();
  return services;
}

async function pressButton(name: string | RegExp, delayMs = INPUT_DELAY_MS) {
  advanceClock(delayMs);
  fireEvent.press(screen.getByRole('button', {name}));
  await flushUpdates();
}

async function startMatch(...optionNames: string[]) {
  const services = await launchWatchApp();
  await pressButton('Options');
  for (const name of optionNames) {
    await pressButton(name);
  }
  await pressButton('Start');
  return services;
}

const getHalves = () => screen.getAllByRole('button', {name: /^Rally to/});

const readHalfLabels = () =>
  getHalves().map(half => half.props.accessibilityLabel);

async function tapRallies(winners: string) {
  for (const winner of winners) {
    advanceClock(RALLY_DURATION_MS);
    fireEvent.press(getHalves()[winner === 'A' ? 1 : 0]);
    await flushUpdates();
  }
}

function longPressHalf() {
  advanceClock(INPUT_DELAY_MS);
  fireEvent(getHalves()[1], 'longPress');
}

async function winPickleballGame() {
  const services = await startMatch('Sport: Padel');
  await tapRallies('A'.repeat(11));
  return services;
}

test('the lower half scores for us and the upper half for them', async () => {
  await startMatch();

  await tapRallies('AAB');

  expect(readHalfLabels()).toEqual([
    'Rally to Them. Score: 15',
    'Rally to Us. Score: 30',
  ]);
});

test('pickleball shows the call and the server', async () => {
  await startMatch('Sport: Padel');

  await tapRallies('BB');

  expect(screen.getByText('1-0-1')).toBeOnTheScreen();
  expect(screen.getByText('Opponent 1')).toBeOnTheScreen();
});

test('a point, a game, a set and an undo each have their own vibration', async () => {
  const {haptics} = await startMatch('Games in a set: 6');
  await tapRallies('A'.repeat(16));
  await pressButton('Undo');

  expect(haptics.playedPatterns.slice(-6)).toEqual([
    'game',
    'point',
    'point',
    'point',
    'set',
    'undo',
  ]);
});

test('a long press asks to end the match and scores nothing', async () => {
  await startMatch();

  longPressHalf();
  await pressButton('Keep playing');

  expect(readHalfLabels()[1]).toBe('Rally to Us. Score: 0');
});

test('a match without a rally cannot be saved', async () => {
  await startMatch();

  longPressHalf();

  expect(screen.getByText('End match?')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'End and save'})).toBeNull();
});

test('a double tap on Start scores nothing', async () => {
  await startMatch();

  await pressButton(/^Rally to Us/, 150);

  expect(readHalfLabels()[1]).toBe('Rally to Us. Score: 0');
});

test('the back button cancels the question to end the match', async () => {
  const {display} = await startMatch();
  longPressHalf();

  act(() => display.pressBack());

  expect(getHalves()).toHaveLength(2);
});

test('a killed app returns with the score and its undo history', async () => {
  const {disk} = await startMatch();
  await tapRallies('AAB');

  await launchWatchApp(createFakeWearServices(disk));
  await pressButton('Undo');

  expect(readHalfLabels()).toEqual([
    'Rally to Them. Score: 0',
    'Rally to Us. Score: 30',
  ]);
});

test('a tap that cannot be stored gives no vibration and does not count', async () => {
  const {disk, haptics} = await startMatch();
  haptics.playedPatterns.splice(0);
  disk.isFull = true;

  await tapRallies('A');
  await pressButton('OK');

  expect(haptics.playedPatterns).toEqual([]);
  expect(readHalfLabels()[1]).toBe('Rally to Us. Score: 0');
});

test('a receipt that cannot be stored does not report a lost tap', async () => {
  const {disk, link} = await startMatch();
  const [frame] = encodeMessage({
    type: 'receipt',
    matchId: 'watch-1',
    revision: 1,
    status: 'open',
  });
  disk.isFull = true;

  act(() => link.receiveFrame(frame.text));
  await flushUpdates();

  expect(screen.queryByText('Not saved')).toBeNull();
});

test('an unreadable session is reported and left in place', async () => {
  const disk = {...createFakeWatchDisk(), session: '{"open'};

  await launchWatchApp(createFakeWearServices(disk));

  expect(screen.getByText('Can’t open')).toBeOnTheScreen();
  expect(disk.session).toBe('{"open');
});

test('scoring works when the recorder fails', async () => {
  const services = createFakeWearServices();
  services.recorder.startRecording = () => Promise.reject(new Error('denied'));
  await launchWatchApp(services);

  await pressButton('Start');
  await tapRallies('A');

  expect(readHalfLabels()[1]).toBe('Rally to Us. Score: 15');
});

test('the always-on display shows the score and has no control', async () => {
  const {display} = await startMatch();
  await tapRallies('AA');

  act(() => display.setAmbient(true));

  expect(screen.getByText('30')).toBeOnTheScreen();
  expect(screen.queryAllByRole('button')).toEqual([]);
});

test('undo on the summary resumes the match and its recording', async () => {
  const {recorder} = await winPickleballGame();
  expect(recorder.isRecording()).toBe(false);

  await pressButton('Undo');

  expect(screen.getByText('10-0-2')).toBeOnTheScreen();
  expect(recorder.isRecording()).toBe(true);
});

test('a double tap on the match point does not leave the summary', async () => {
  await startMatch('Sport: Padel');
  await tapRallies('A'.repeat(11));

  await pressButton('Done', 150);

  expect(screen.getByRole('button', {name: 'Undo'})).toBeOnTheScreen();
});

test('after 90 s the summary stays, without Undo', async () => {
  const {emitTick} = await winPickleballGame();

  advanceClock(90_000);
  act(() => emitTick());
  await flushUpdates();

  expect(screen.getByText('11-0')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Undo'})).toBeNull();
});

test('the start scene counts the matches that wait for the phone', async () => {
  await winPickleballGame();

  await pressButton('Done');

  expect(screen.getByText('1 match to send')).toBeOnTheScreen();
});

test('before the phone has sent a language, the language of the watch applies', async () => {
  const services = createFakeWearServices();
  services.display.languageTag = 'es-MX';

  await launchWatchApp(services);

  expect(screen.getByRole('button', {name: 'Empezar'})).toBeOnTheScreen();
});
