import {once} from 'node:events';
import net from 'node:net';

import {
  startScoreReceiver,
  type ReceiverEvent,
} from 'data/redux/display/scoreReceiver';
import {
  startScoreSender,
  type SenderStatus,
} from 'data/redux/display/scoreSender';
import {createTcpTransport} from 'services/localNetwork/tcpTransport';
import {buildDisplayScore} from 'test/builders/displayScore';
import {buildMatch} from 'test/builders/matches';

const HOST = '127.0.0.1';
const TOKEN = '01ab0f';
const SCORE = buildDisplayScore(buildMatch({winners: 'AAB'}));
const SCORE_EVENT = {type: 'score', score: SCORE};
const POLL_TIMEOUT_MS = 10_000;

const transport = createTcpTransport(net, HOST);
let cleanups: (() => void)[];

/** Timers are fake, so that the tests decide when a heartbeat or a retry is due. Sockets are real. */
async function waitUntil(isDone: () => boolean) {
  const deadline = Date.now() + POLL_TIMEOUT_MS;
  while (!isDone()) {
    if (Date.now() > deadline) {
      throw new Error(`Timed out waiting for ${isDone}`);
    }
    await new Promise(resolve => setImmediate(() => resolve(null)));
  }
}

async function startDisplay(port = 0) {
  const events: ReceiverEvent[] = [];
  const receiver = startScoreReceiver(TOKEN, event => events.push(event));
  const listener = await transport.listen(port, receiver.acceptConnection);
  const stopDisplay = () => {
    receiver.stopReceiver();
    listener.close();
  };
  cleanups.push(stopDisplay);
  return {port: listener.port, events, stopDisplay};
}

function startPhone(port: number, token = TOKEN) {
  const statuses: SenderStatus[] = [];
  const sender = startScoreSender(
    transport,
    {host: HOST, port, token},
    status => statuses.push(status),
  );
  sender.sendScore(SCORE);
  cleanups.push(sender.stopSender);
  return {...sender, statuses};
}

async function startPair() {
  const display = await startDisplay();
  const phone = startPhone(display.port);
  await waitUntil(() => display.events.length === 1);
  return {display, phone};
}

function sendRawText(port: number, text: string) {
  const socket = net.connect(port, HOST).on('error', () => undefined);
  socket.write(text);
  cleanups.push(() => socket.destroy());
  return socket.resume();
}

function formatHello(version: number) {
  return `{"type":"hello","version":${version},"token":"${TOKEN}"}\n`;
}

beforeEach(() => {
  cleanups = [];
  jest.useFakeTimers({doNotFake: ['Date', 'nextTick', 'setImmediate']});
});

afterEach(() => {
  cleanups.forEach(cleanup => cleanup());
  jest.useRealTimers();
});

test('the display gets the current score on pairing', async () => {
  const {display, phone} = await startPair();

  expect(display.events).toEqual([SCORE_EVENT]);
  expect(phone.statuses).toEqual(['connected']);
});

test('the display gets every change in order', async () => {
  const {display, phone} = await startPair();
  const scores = ['A', 'AA', 'AAA'].map(winners =>
    buildDisplayScore(buildMatch({winners})),
  );

  scores.forEach(phone.sendScore);
  await waitUntil(() => display.events.length === 4);

  expect(display.events.slice(1)).toMatchObject(scores.map(score => ({score})));
});

test('heartbeats keep an idle link open beyond the timeout', async () => {
  const {display, phone} = await startPair();

  for (let eventCount = 2; eventCount <= 10; eventCount++) {
    jest.advanceTimersByTime(2000);
    await waitUntil(() => display.events.length === eventCount);
  }

  expect(display.events).toEqual(Array(10).fill(SCORE_EVENT));
  expect(phone.statuses).toEqual(['connected']);
});

test('the display reports a phone that leaves', async () => {
  const {display, phone} = await startPair();

  phone.stopSender();
  await waitUntil(() => display.events.length === 2);

  expect(display.events[1]).toEqual({type: 'disconnect'});
});

test('the display reports a phone that is silent for 7 seconds', async () => {
  const display = await startDisplay();
  await once(sendRawText(display.port, formatHello(1)), 'data');

  jest.advanceTimersByTime(7000);

  expect(display.events).toEqual([{type: 'disconnect'}]);
});

test('the phone reconnects and sends the score that changed meanwhile', async () => {
  const {display, phone} = await startPair();
  display.stopDisplay();
  await waitUntil(() => phone.statuses.length === 2);
  phone.sendScore(null);
  const restartedDisplay = await startDisplay(display.port);

  jest.advanceTimersByTime(500);
  await waitUntil(() => restartedDisplay.events.length === 1);

  expect(restartedDisplay.events).toEqual([{type: 'score', score: null}]);
  expect(phone.statuses).toEqual(['connected', 'connecting', 'connected']);
});

test('a wrong token is refused and not retried', async () => {
  const display = await startDisplay();
  const phone = startPhone(display.port, 'ffffff');

  await waitUntil(() => phone.statuses.length === 1);
  display.stopDisplay();

  expect(phone.statuses).toEqual(['token']);
  expect(display.events).toEqual([]);
  expect(jest.getTimerCount()).toBe(0);
});

test('another protocol version is refused', async () => {
  const display = await startDisplay();

  const [data] = await once(sendRawText(display.port, formatHello(2)), 'data');

  expect(String(data)).toBe('{"type":"refusal","reason":"version"}\n');
});

test('a second phone with the code replaces the first', async () => {
  const {display, phone} = await startPair();

  startPhone(display.port);
  await waitUntil(
    () => phone.statuses.length === 2 && display.events.length === 2,
  );

  expect(phone.statuses).toEqual(['connected', 'replaced']);
  expect(display.events).toEqual([SCORE_EVENT, SCORE_EVENT]);
});

test.each([
  ['a score without a token', '{"type":"score","score":null}\n'],
  ['an invalid frame', 'not json\n'],
  ['an oversized frame', 'x'.repeat(9000)],
])('%s closes only its own connection', async (_name, text) => {
  const {display, phone} = await startPair();

  const socket = sendRawText(display.port, text);
  await waitUntil(() => socket.destroyed);

  expect(display.events).toEqual([SCORE_EVENT]);
  expect(phone.statuses).toEqual(['connected']);
});

test('listening on a port that is in use rejects', async () => {
  const {port} = await startDisplay();

  await expect(startDisplay(port)).rejects.toMatchObject({code: 'EADDRINUSE'});
});
