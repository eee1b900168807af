import {
  abandonMatch,
  appendAction,
  getMatchDuration,
  isDoubleTap,
  undoLastAction,
  type Match,
} from 'features/matches';
import type {MatchAction} from 'features/scoring';
import {
  buildMatch,
  buildPickleballSetup,
  MATCH_START,
} from 'test/builders/matches';

type LogCommand =
  | {type: 'append'; action: MatchAction}
  | {type: 'undo' | 'abandon'};

const RALLY: LogCommand = {
  type: 'append',
  action: {type: 'rally', winner: 'A'},
};

/** Each command follows the previous one after `delayMs`. */
const STEPS: [delayMs: number, command: LogCommand][] = [
  [0, {type: 'undo'}],
  [1000, RALLY],
  [399, {type: 'undo'}],
  [1000, RALLY],
  [400, {type: 'undo'}],
  [0, {type: 'append', action: {type: 'correctScore', points: {A: 12, B: 0}}}],
  [0, {type: 'append', action: {type: 'correctScore', points: {A: 10, B: 0}}}],
  [1000, RALLY],
  [1000, RALLY],
  [1000, {type: 'abandon'}],
  [1000, {type: 'undo'}],
  [1000, {type: 'abandon'}],
  [1000, {type: 'undo'}],
  [
    0,
    {
      type: 'append',
      action: {type: 'correctServer', team: 'B', playerIndex: 1},
    },
  ],
  [15 * 60_000, {type: 'abandon'}],
  [0, {type: 'undo'}],
  [1000, RALLY],
  [15 * 60_000 + 1, {type: 'abandon'}],
];

function applyCommand(
  match: Match,
  command: LogCommand,
  timestampMs: number,
): Match {
  switch (command.type) {
    case 'append':
      return appendAction(match, command.action, timestampMs);
    case 'undo':
      return undoLastAction(match);
    case 'abandon':
      return abandonMatch(match, timestampMs);
  }
}

/** `isDoubleTap` is for a tap on team A, before the command. */
export function createLogVectors(): object[] {
  const initialMatch = buildMatch({setup: buildPickleballSetup()});
  let match = initialMatch;
  let timestampMs = MATCH_START;
  const steps = STEPS.map(([delayMs, command]) => {
    timestampMs += delayMs;
    const wasDoubleTap = isDoubleTap(match, 'A', timestampMs);
    match = applyCommand(match, command, timestampMs);
    const {status, endedAt, actions} = match;
    const durationMs = getMatchDuration(match);
    return {
      ...command,
      timestampMs,
      expected: {
        isDoubleTap: wasDoubleTap,
        status,
        endedAt,
        durationMs,
        actions,
      },
    };
  });
  return [{initialMatch, steps}];
}
