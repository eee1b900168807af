import {EMPTY_MATCH_HEALTH, type WatchMeasurements} from 'features/health';
import {appendAction} from 'features/matches';
import {cutMotionWindows} from 'features/shots';
import {
  createFrameDecoder,
  encodeMessage,
  phoneMessageSchema,
  type WatchMessage,
} from 'features/watch';
import {
  buildMatch,
  buildPickleballSetup,
  MATCH_START,
} from 'test/builders/matches';

import {createSwingSamples} from './windowVectors';

const UNMEASURED: WatchMeasurements = {
  health: EMPTY_MATCH_HEALTH,
  motionWindows: [],
  wrist: {watchArm: 'left', isRacketArm: false},
  workout: {status: 'denied'},
};

const MEASURED: WatchMeasurements = {
  health: {
    heartRateSamples: [{timestampMs: MATCH_START, bpm: 131.5}],
    calories: 412.25,
    stepCount: 3100,
    distanceMeters: 2150.5,
  },
  motionWindows: cutMotionWindows(createSwingSamples()),
  wrist: {watchArm: 'right', isRacketArm: true},
  workout: {status: 'saved', workoutId: 'workout-1'},
};

export function createMessageVectors(): object[] {
  const correctedMatch = appendAction(
    buildMatch({source: 'watch', courtId: 'court-1', winners: 'AB'}),
    {type: 'correctScore', points: {A: 1, B: 0}, games: {A: 2, B: 2}},
    MATCH_START,
  );
  const finishedMatch = buildMatch({
    source: 'watch',
    setup: buildPickleballSetup(),
    winners: 'A'.repeat(11),
  });
  const messages: WatchMessage[] = [
    {type: 'snapshot', revision: 4, match: correctedMatch},
    {
      type: 'result',
      revision: 12,
      match: finishedMatch,
      measurements: MEASURED,
    },
    {
      type: 'result',
      revision: 1,
      match: buildMatch(),
      measurements: UNMEASURED,
    },
    {type: 'discard', matchId: 'match-1'},
  ];
  return messages.map(message => {
    const [{delivery, text}] = encodeMessage(message);
    const {version, messageId} = JSON.parse(text);
    return {message, expected: {delivery, version, messageId}};
  });
}

export function createRejectedFrameVectors(): object[] {
  const [{text: validText}] = encodeMessage({type: 'snapshotRequest'});
  const envelope = JSON.parse(validText);
  const match = buildMatch();
  const emptyTeamHandover = {
    type: 'handover',
    match: {...match, setup: {...match.setup, teamA: [], teamB: []}},
    playerNames: {},
  };
  const texts = [
    'not JSON',
    '{}',
    JSON.stringify({version: envelope.version}),
    JSON.stringify({version: envelope.version + 1}),
    JSON.stringify({...envelope, chunk: '{"type":"unknown"}'}),
    JSON.stringify({...envelope, chunk: JSON.stringify(emptyTeamHandover)}),
  ];
  const decodeFrame = createFrameDecoder(phoneMessageSchema);
  return texts.map(text => ({text, expectedStatus: decodeFrame(text).status}));
}
