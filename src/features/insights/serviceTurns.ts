import type {Team} from 'features/scoring';

import {isGameEnd, type RallyRecord} from './rallyRecords';

export type ServiceTurn = {servingTeam: Team; hasScored: boolean};

function isServiceTurnEnd({stateAfter, servingTeam}: RallyRecord): boolean {
  return (
    stateAfter.sport === 'pickleball' &&
    (isGameEnd(stateAfter) || stateAfter.servingTeam !== servingTeam)
  );
}

/** The completed pickleball service turns, except those that contain a score correction. */
export function listServiceTurns(
  rallies: readonly RallyRecord[],
): ServiceTurn[] {
  const turns: ServiceTurn[] = [];
  let turnRallies: RallyRecord[] = [];
  for (const rally of rallies) {
    const {servingTeam} = rally;
    // A server correction can pass the serve to the other team without a side-out.
    if (turnRallies[0]?.servingTeam !== servingTeam) {
      turnRallies = [];
    }
    turnRallies.push(rally);
    if (!isServiceTurnEnd(rally)) {
      continue;
    }
    if (!turnRallies.some(record => record.isAfterScoreCorrection)) {
      const hasScored = turnRallies.some(({winner}) => winner === servingTeam);
      turns.push({servingTeam, hasScored});
    }
    turnRallies = [];
  }
  return turns;
}
