import fc from 'fast-check';

import {appendAction, getMatchState, undoLastAction} from 'features/matches';
import {createRandom} from 'features/random';
import {buildMatch, playRallies, simulateWinners} from 'test/builders/matches';

import {
  applyMatchAction,
  createMatchState,
  findResultError,
  getScoreboard,
} from '.';

fc.configureGlobal({seed: 2027, numRuns: 300});

const team = fc.constantFrom('A', 'B');
const rules = fc.oneof(
  fc.record({
    sport: fc.constant('padel'),
    deuceMode: fc.constantFrom('advantage', 'golden', 'star'),
    setsToWin: fc.constantFrom(1, 2),
    tiebreakAt: fc.constantFrom(4, 6),
    superTiebreak: fc.boolean(),
  }),
  fc.record({
    sport: fc.constant('pickleball'),
    scoring: fc.constantFrom('sideout', 'rally'),
    gameTo: fc.constantFrom(11, 15, 21),
    winBy: fc.constant(2),
    gamesToWin: fc.constantFrom(1, 2),
  }),
);
const setups = fc
  .record({rules, firstServingTeam: team, teamSize: fc.constantFrom(1, 2)})
  .map(({teamSize, ...setup}) => ({
    ...setup,
    teamA: ['A1', 'A2'].slice(0, teamSize),
    teamB: ['B1', 'B2'].slice(0, teamSize),
  }));
const score = fc.record({A: fc.nat(12), B: fc.nat(12)});
const actionLists = fc.array(
  fc.oneof(
    {
      weight: 20,
      arbitrary: fc.record({type: fc.constant('rally'), winner: team}),
    },
    {
      weight: 2,
      arbitrary: fc.record({
        type: fc.constant('correctScore'),
        points: score,
        games: score,
      }),
    },
    {
      weight: 1,
      arbitrary: fc.record({
        type: fc.constant('correctServer'),
        team,
        playerIndex: fc.nat(1),
      }),
    },
  ),
  {maxLength: 250, size: 'max'},
);

function playToEnd(setup, seed) {
  return playRallies(setup, simulateWinners(setup, createRandom(seed)));
}

test('undo restores every earlier state', () => {
  fc.assert(
    fc.property(setups, actionLists, (setup, actions) => {
      let match = buildMatch({setup});
      const earlierStates = [];
      for (const action of actions) {
        earlierStates[match.actions.length] = getMatchState(match);
        match = appendAction(match, action, 0);
      }
      while (match.actions.length > 0) {
        match = undoLastAction(match);
        expect(getMatchState(match)).toEqual(
          earlierStates[match.actions.length],
        );
      }
    }),
    {numRuns: 60},
  );
});

test('no sequence of actions reaches an illegal score or server', () => {
  fc.assert(
    fc.property(setups, actionLists, (setup, actions) => {
      const state = actions.reduce(applyMatchAction, createMatchState(setup));
      const {points, isTiebreak, servingTeam, serverId} = getScoreboard(state);
      const isPadelGame = setup.rules.sport === 'padel' && !isTiebreak;
      expect(`${points.A}-${points.B}`).toMatch(
        isPadelGame ? /^((0|15|30|40)-(0|15|30|40)|AD-40|40-AD)$/ : /^\d+-\d+$/,
      );
      expect(serverId[0]).toBe(servingTeam);
      expect(findResultError(setup.rules, state.completedSets)).toEqual(
        state.winner ? null : {type: 'noWinner'},
      );
    }),
  );
});

test('a played match ends with a legal result', () => {
  fc.assert(
    fc.property(setups, fc.nat(), (setup, seed) => {
      expect(
        findResultError(setup.rules, playToEnd(setup, seed).completedSets),
      ).toBeNull();
    }),
  );
});

test('a finished match takes no rally', () => {
  fc.assert(
    fc.property(setups, fc.nat(), team, (setup, seed, winner) => {
      const state = playToEnd(setup, seed);
      expect(applyMatchAction(state, {type: 'rally', winner})).toBe(state);
    }),
  );
});
