import {utf8} from '@scure/base';

import {buildDisplayScore} from 'test/builders/displayScore';

import {createFrameReader, encodeFrame, type Frame} from '.';

function buildScoreFrame(name: string): Frame {
  return {
    type: 'score',
    score: buildDisplayScore(undefined, {A: name, B: name}),
  };
}

test('reads a frame that arrives byte by byte', () => {
  const frame = buildScoreFrame('Inés\n🎾');
  const readFrames = createFrameReader();

  expect(
    [...encodeFrame(frame)].flatMap(byte => readFrames(Uint8Array.of(byte))),
  ).toEqual([frame]);
});

test('reads two frames that arrive together', () => {
  const bytes = utf8.decode(
    '{"type":"ready"}\n{"type":"score","score":null}\n',
  );

  expect(createFrameReader()(bytes)).toEqual([
    {type: 'ready'},
    {type: 'score', score: null},
  ]);
});

test('fits the longest names in one frame', () => {
  const frame = buildScoreFrame('漢'.repeat(5000));

  expect(createFrameReader()(encodeFrame(frame))).toEqual([frame]);
});

test.each([
  ['text that is not JSON', 'hello\n', /JSON/],
  ['an unknown frame', '{"type":"other"}\n', /invalid/i],
  ['an oversized line', 'x'.repeat(8193), /exceeds 8192 bytes/],
])('throws on %s', (_name, text, message) => {
  expect(() => createFrameReader()(utf8.decode(text))).toThrow(message);
});
