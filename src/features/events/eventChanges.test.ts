import {
  buildPlayerIds,
  countRepeatedPartnerships,
  countRests,
  EVENT_GRID,
  getSpread,
  listRoundPlayerIds,
} from 'test/builders/eventFairness';
import {buildEvent, playRounds, scoreRound} from 'test/builders/events';

import {
  computeStandings,
  eventSchema,
  findRosterError,
  finishEvent,
  isCurrentRoundOutdated,
  listGamePlayerIds,
  lockCurrentRound,
  reopenEvent,
  replanCurrentRound,
  setCourtCount,
  setGameScore,
  setRosterEntry,
  setRoundCount,
  startNextRound,
  type EventState,
} from '.';

const LATE_ENTRY = {playerId: 'late', status: 'active'} as const;

function listPlayingIds({event}: EventState, roundIndex: number) {
  return event.rounds[roundIndex].games.flatMap(listGamePlayerIds);
}

describe.each(['americano', 'mexicano'] as const)('%s', type => {
  test('a 14th player who joins after round 2 leaves rounds 1 and 2 unchanged and plays round 3', () => {
    const before = playRounds(
      buildEvent({type, playerCount: 13, roundCount: 7}),
      2,
    );
    const after = setRosterEntry(before, LATE_ENTRY);
    expect(after.event.rounds.slice(0, 2)).toEqual(
      before.event.rounds.slice(0, 2),
    );
    expect(listPlayingIds(after, 2)).toContain('late');
  });

  test('when one of 12 leaves after round 3, their results stay and round 4 has 2 courts and 3 resting', () => {
    const before = playRounds(
      buildEvent({type, playerCount: 12, roundCount: 7}),
      3,
    );
    const after = setRosterEntry(before, {playerId: 'P5', status: 'left'});
    expect(computeStandings(after)).toEqual(computeStandings(before));
    expect(after.event.rounds[3].games).toHaveLength(2);
    expect(after.event.rounds[3].restingIds).toHaveLength(3);
    expect(listRoundPlayerIds(after.event.rounds[3])).not.toContain('P5');
  });

  test.each(EVENT_GRID.filter(cell => cell.playerCount < 24))(
    'after a late arrival among $playerCount on $courtCount courts, the others rest evenly',
    cell => {
      const before = playRounds(buildEvent({...cell, type, roundCount: 9}), 2);
      const after = playRounds(setRosterEntry(before, LATE_ENTRY), 7);
      const {rounds} = after.event;
      const spreads = rounds.map((_round, index) =>
        getSpread(
          countRests(
            rounds.slice(0, index + 1),
            buildPlayerIds(cell.playerCount),
          ),
        ),
      );
      expect(rounds).toHaveLength(9);
      expect(Math.max(...spreads)).toBeLessThanOrEqual(1);
      expect(listPlayingIds(after, 2)).toContain('late');
    },
  );

  test('a round with a score keeps its pairs', () => {
    const before = scoreRound(buildEvent({type, playerCount: 6}));
    const after = startNextRound(setRosterEntry(before, LATE_ENTRY));
    expect(after.event.rounds[0]).toEqual(before.event.rounds[0]);
    expect(listPlayingIds(after, 1)).toContain('late');
  });

  test('a locked round keeps its pairs', () => {
    const before = lockCurrentRound(buildEvent({type, playerCount: 6}));
    const after = setRosterEntry(before, LATE_ENTRY);
    expect(after.event.rounds[0]).toEqual(before.event.rounds[0]);
  });

  test('a kept round without a score can be paired again after a player left', () => {
    const locked = lockCurrentRound(
      playRounds(buildEvent({type, playerCount: 6}), 1),
    );
    const outdated = setRosterEntry(locked, {playerId: 'P1', status: 'left'});
    const replanned = replanCurrentRound(outdated);
    expect([locked, outdated, replanned].map(isCurrentRoundOutdated)).toEqual([
      false,
      true,
      false,
    ]);
    expect(listRoundPlayerIds(replanned.event.rounds[1])).not.toContain('P1');
  });

  test('a round with a score is never outdated', () => {
    const scored = scoreRound(buildEvent({type, playerCount: 6}));
    expect(isCurrentRoundOutdated(setRosterEntry(scored, LATE_ENTRY))).toBe(
      false,
    );
  });

  test('a paused player sits out, and plays the first round after returning', () => {
    const started = playRounds(
      buildEvent({type, playerCount: 7, roundCount: 7}),
      1,
    );
    const paused = playRounds(
      setRosterEntry(started, {playerId: 'P1', status: 'paused'}),
      2,
    );
    const returned = setRosterEntry(paused, {playerId: 'P1', status: 'active'});
    expect(
      returned.event.rounds.slice(1, 3).flatMap(listRoundPlayerIds),
    ).not.toContain('P1');
    expect(listPlayingIds(returned, 3)).toContain('P1');
  });

  test('a lower court count applies from the first unplayed round', () => {
    const after = setCourtCount(
      playRounds(buildEvent({type, playerCount: 12}), 1),
      2,
    );
    expect(
      after.event.rounds.slice(0, 2).map(round => round.games.length),
    ).toEqual([3, 2]);
  });

  test('an added round follows the unchanged earlier ones', () => {
    const before = playRounds(buildEvent({type, playerCount: 6}), 3);
    const after = startNextRound(setRoundCount(before, 4));
    expect(after.event.rounds.slice(0, 3)).toEqual(before.event.rounds);
    expect(after.event.currentRoundIndex).toBe(3);
    expect(eventSchema.parse(after.event).rounds).toHaveLength(4);
  });
});

test('no partnership repeats in 9 rounds with a late arrival and a leaver', () => {
  const start = playRounds(buildEvent({playerCount: 14, roundCount: 9}), 2);
  const joined = playRounds(setRosterEntry(start, LATE_ENTRY), 2);
  const left = setRosterEntry(joined, {playerId: 'P2', status: 'left'});
  expect(countRepeatedPartnerships(left.event.rounds)).toBe(0);
});

test('a late arrival does not rest more often to catch up', () => {
  const before = playRounds(buildEvent({playerCount: 5, roundCount: 16}), 10);
  const {rounds} = setRosterEntry(before, LATE_ENTRY).event;
  expect(countRests(rounds, ['late'])).toEqual([2]);
});

test('reopening a Mexicano pairs its unstarted round by the corrected scores', () => {
  const running = playRounds(buildEvent({type: 'mexicano', playerCount: 8}), 1);
  const correctScore = (state: EventState) =>
    setGameScore(state, {roundIndex: 0, courtIndex: 0}, {A: 2, B: 22});
  expect(reopenEvent(correctScore(finishEvent(running, 'total', 0)))).toEqual(
    correctScore(running),
  );
});

test('the round count never drops below the current round', () => {
  const state = playRounds(buildEvent({roundCount: 6}), 2);
  expect(setRoundCount(state, 1).event.rounds).toHaveLength(3);
});

test('the roster keeps 4 to 24 active players', () => {
  expect(
    findRosterError(buildEvent().event, {playerId: 'P1', status: 'paused'}),
  ).toBe('tooFewPlayers');
  expect(findRosterError(buildEvent({playerCount: 24}).event, LATE_ENTRY)).toBe(
    'tooManyPlayers',
  );
});
