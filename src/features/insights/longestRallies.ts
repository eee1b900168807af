import type {Shot} from 'features/shots';

import {isGameEnd, type RallyRecord} from './rallyRecords';

const LISTED_RALLY_COUNT = 3;

/** A longer interval between two of the wearer's shots means that the first was hit between rallies. */
const MAX_SHOT_INTERVAL_MS = 12_000;

/** A longer interval between two taps is an interruption, not a rally. */
const MAX_TAP_INTERVAL_MS = 120_000;

/** `value` is the wearer's shot count, or the milliseconds since the previous tap. */
type MeasuredRally = {rally: RallyRecord; value: number};

type LongestRallies = {
  method: 'shots' | 'taps';
  entries: MeasuredRally[];
};

/** `timestampsMs` is ascending. Counts back from its last element to the first long interval. */
function countFinalShots(timestampsMs: number[]): number {
  return timestampsMs.reduce(
    (count, timestampMs, index) =>
      index > 0 && timestampMs - timestampsMs[index - 1] > MAX_SHOT_INTERVAL_MS
        ? 1
        : count + 1,
    0,
  );
}

function measureByShots(
  rallies: readonly RallyRecord[],
  shots: readonly Shot[],
): MeasuredRally[] {
  const timestampsMs = shots
    .map(shot => shot.timestampMs)
    .sort((first, second) => first - second);
  let endIndex = 0;
  return rallies.map(rally => {
    const startIndex = endIndex;
    while (
      endIndex < timestampsMs.length &&
      timestampsMs[endIndex] <= rally.timestampMs
    ) {
      endIndex++;
    }
    const value = countFinalShots(timestampsMs.slice(startIndex, endIndex));
    return {rally, value};
  });
}

function measureByTaps(rallies: readonly RallyRecord[]): MeasuredRally[] {
  return rallies.slice(1).flatMap((rally, previousIndex) => {
    const {timestampMs, stateAfter} = rallies[previousIndex];
    const value = rally.timestampMs - timestampMs;
    const includesBreak =
      isGameEnd(stateAfter) ||
      stateAfter.shouldChangeEnds ||
      rally.stateBefore.lastOutcome === 'correction' ||
      value > MAX_TAP_INTERVAL_MS;
    return includesBreak ? [] : [{rally, value}];
  });
}

/** A tap marks only the end of a rally, so length is estimated from `shots` when there are any. */
export function findLongestRallies(
  rallies: readonly RallyRecord[],
  shots: readonly Shot[],
): LongestRallies {
  const method = shots.length > 0 ? 'shots' : 'taps';
  const measured =
    method === 'shots'
      ? measureByShots(rallies, shots)
      : measureByTaps(rallies);
  const entries = measured
    .filter(({rally, value}) => value > 0 && !rally.isAfterScoreCorrection)
    .sort((first, second) => second.value - first.value)
    .slice(0, LISTED_RALLY_COUNT);
  return {method, entries};
}
