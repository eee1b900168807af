import {MATCH_START} from 'test/builders/matches';
import {
  BACKHAND,
  buildMotion,
  buildPause,
  buildSmash,
  FOREHAND,
  repeatMovements,
  VOLLEY,
  type MotionOptions,
  type Movement,
} from 'test/builders/motion';

import {
  classifySwings,
  cutMotionWindows,
  detectShots,
  measureMotionWindows,
} from '.';

function detectMovements(movements: Movement[], options: MotionOptions = {}) {
  return detectShots(buildMotion(movements, options), {
    watchArm: options.watchArm ?? 'right',
  });
}

function detectTypes(movements: Movement[], options?: MotionOptions) {
  return detectMovements(movements, options).map(({type}) => type);
}

const RALLY = [FOREHAND, BACKHAND, VOLLEY, buildSmash()].flatMap(movements => [
  ...movements,
  buildPause(1.5),
]);

test.each<MotionOptions>([
  {watchArm: 'right', crownSide: 'hand'},
  {watchArm: 'right', crownSide: 'elbow'},
  {watchArm: 'left', crownSide: 'hand'},
  {watchArm: 'left', crownSide: 'elbow'},
  {rollDegrees: 90},
  {rollDegrees: 180},
  {sampleRateHz: 100},
  {sampleRateHz: 125},
])('names the four shots with %j', options => {
  expect(detectTypes(RALLY, options)).toEqual([
    'forehand',
    'backhand',
    'volley',
    'smash',
  ]);
});

test('times a shot at the fastest moment of its swing', () => {
  const [shot] = detectMovements([
    {plane: 'horizontal', degrees: 150, seconds: 0.4},
  ]);

  expect(shot).toEqual({
    type: 'forehand',
    timestampMs: MATCH_START + 1200,
    speedKmh: null,
  });
});

test('does not count a fast backswing', () => {
  expect(
    detectTypes([
      {plane: 'horizontal', degrees: -120, seconds: 0.5},
      buildPause(0.3),
      {plane: 'horizontal', degrees: 170, seconds: 0.5},
    ]),
  ).toEqual(['forehand']);
});

test('counts each volley of a quick exchange', () => {
  expect(detectTypes(repeatMovements([...VOLLEY, buildPause(0.9)], 3))).toEqual(
    ['volley', 'volley', 'volley'],
  );
});

test('does not take an underarm swing for a smash', () => {
  expect(
    detectTypes([
      {plane: 'vertical', degrees: -160, seconds: 1.4},
      {plane: 'vertical', degrees: 180, seconds: 0.5, impact: 3},
    ]),
  ).toEqual([expect.not.stringMatching('smash')]);
});

test('estimates the speed of a smash from its rotation rate', () => {
  expect(detectMovements(buildSmash(0.4))[0].speedKmh).toBe(79);
});

test('caps the speed of a smash at 160 km/h', () => {
  expect(detectMovements(buildSmash(0.16))[0].speedKmh).toBe(160);
});

test.each([
  ['walking', 45, 0.55, 0.5],
  ['sprinting', 70, 0.3, 2],
])('counts nothing for %s', (_name, degrees, seconds, impact) => {
  const stride: Movement[] = [
    {plane: 'vertical', degrees, seconds, impact},
    {plane: 'vertical', degrees: -degrees, seconds, impact},
  ];

  expect(
    detectTypes([
      {plane: 'vertical', degrees: -90, seconds: 1},
      ...repeatMovements(stride, 20),
    ]),
  ).toEqual([]);
});

test.each([2, 3, 4])('counts nothing for clapping at %i Hz', rateHz => {
  const clap: Movement[] = [
    {plane: 'horizontal', degrees: 45, seconds: 0.4 / rateHz, impact: 6},
    {plane: 'horizontal', degrees: -45, seconds: 0.6 / rateHz},
  ];

  expect(detectTypes(repeatMovements(clap, 12))).toEqual([]);
});

test('counts nothing for a turn of the wrist and a tap on the watch', () => {
  expect(
    detectTypes([{plane: 'twist', degrees: 120, seconds: 0.3, impact: 3}]),
  ).toEqual([]);
});

test('counts nothing without samples', () => {
  expect(detectShots([], {watchArm: 'left'})).toEqual([]);
});

test('counts reordered and repeated windows once, in time order', () => {
  const windows = cutMotionWindows(buildMotion(RALLY));

  const shots = classifySwings(
    measureMotionWindows([...windows, ...windows].reverse()),
    {
      watchArm: 'right',
    },
  );

  expect(shots).toEqual(detectMovements(RALLY));
});
