import {buildMatch} from 'test/builders/matches';
import {buildMeasurements} from 'test/builders/measurements';

import {
  createFrameDecoder,
  encodeMessage,
  watchMessageSchema,
  type WatchMessage,
} from '.';

function buildResult(windowCount: number, revision = 7): WatchMessage {
  const [window] = buildMeasurements().motionWindows;
  const motionWindows = Array(windowCount).fill(window);
  return {
    type: 'result',
    revision,
    match: buildMatch({winners: 'AB'}),
    measurements: buildMeasurements({motionWindows}),
  };
}

const encodeTexts = (message: WatchMessage) =>
  encodeMessage(message).map(({text}) => text);

test('a small message is one frame', () => {
  expect(encodeMessage({type: 'discard', matchId: 'm1'})).toEqual([
    {
      key: 'discard-m1-0',
      delivery: 'queued',
      text: '{"version":1,"messageId":"discard-m1","chunkIndex":0,"chunkCount":1,"chunk":"{\\"type\\":\\"discard\\",\\"matchId\\":\\"m1\\"}"}',
    },
  ]);
});

test('every frame of the largest result is below 48 KB', () => {
  const sizes = encodeTexts(buildResult(3000)).map(text =>
    Buffer.byteLength(text),
  );

  expect(Math.max(...sizes)).toBeLessThan(48_000);
});

test('reversed and repeated chunks yield the message when the last one arrives', () => {
  const message = buildResult(70);
  const [first, second, third] = encodeTexts(message);
  const decodeFrame = createFrameDecoder(watchMessageSchema);

  expect([third, second, third, first].map(decodeFrame)).toEqual([
    {status: 'incomplete'},
    {status: 'incomplete'},
    {status: 'incomplete'},
    {status: 'complete', message},
  ]);
});

test('chunks of two revisions are never combined', () => {
  const decodeFrame = createFrameDecoder(watchMessageSchema);
  decodeFrame(encodeTexts(buildResult(40, 7))[0]);

  expect(decodeFrame(encodeTexts(buildResult(40, 8))[1])).toEqual({
    status: 'incomplete',
  });
});

test('the 17th incomplete message evicts the oldest', () => {
  const decodeFrame = createFrameDecoder(watchMessageSchema);
  for (let revision = 1; revision <= 17; revision++) {
    decodeFrame(encodeTexts(buildResult(40, revision))[0]);
  }

  expect(
    [2, 1].map(
      revision => decodeFrame(encodeTexts(buildResult(40, revision))[1]).status,
    ),
  ).toEqual(['complete', 'incomplete']);
});

test.each([
  ['a truncated frame', '{"version":1,"messa', 'invalid'],
  ['a frame without a version', '{}', 'invalid'],
  [
    'a chunkIndex beyond chunkCount',
    '{"version":1,"messageId":"a","chunkIndex":1,"chunkCount":1,"chunk":""}',
    'invalid',
  ],
  [
    'an unknown message type',
    '{"version":1,"messageId":"a","chunkIndex":0,"chunkCount":1,"chunk":"{\\"type\\":\\"ping\\"}"}',
    'invalid',
  ],
  ['another version', '{"version":2}', 'unsupportedVersion'],
])('%s is rejected', (_name, text, status) => {
  expect(createFrameDecoder(watchMessageSchema)(text)).toEqual({status});
});
