import {
  buildPadelSetup,
  buildPickleballSetup,
  buildRallies,
  expandLoveGames,
  playRallies,
} from 'test/builders/matches';

import {
  applyMatchAction,
  findResultError,
  getScoreboard,
  isActionLegal,
} from '.';

const PADEL = buildPadelSetup();
const PICKLEBALL = buildPickleballSetup();

const createScore = (A: number, B: number) => ({A, B});
const createSets = (...scores: [number, number][]) =>
  scores.map(([A, B]) => ({score: {A, B}}));

function applyActions(setup, winners, ...actions) {
  return getScoreboard(
    actions.reduce(applyMatchAction, playRallies(setup, winners)),
  );
}

describe('correctScore', () => {
  test('moves the padel serve by the games added', () => {
    const action = {
      type: 'correctScore',
      games: createScore(2, 1),
      points: createScore(2, 0),
    };
    expect(applyActions(PADEL, '', action)).toMatchObject({
      points: {A: '30', B: '0'},
      serverId: 'B2',
    });
  });

  test('moves the padel serve back by the games removed', () => {
    const action = {
      type: 'correctScore',
      games: createScore(1, 0),
      points: createScore(0, 0),
    };
    expect(applyActions(PADEL, expandLoveGames('AB'), action).serverId).toBe(
      'B1',
    );
  });

  test.each([
    ['a won game', PADEL, createScore(4, 0), createScore(0, 0)],
    [
      'an advantage under golden point',
      PADEL,
      createScore(4, 3),
      createScore(0, 0),
    ],
    ['a won set', PADEL, createScore(0, 0), createScore(6, 4)],
    ['games past the tie-break', PADEL, createScore(0, 0), createScore(7, 7)],
    ['a won pickleball game', PICKLEBALL, createScore(11, 9), undefined],
    ['a negative score', PICKLEBALL, createScore(-1, 0), undefined],
  ])('refuses %s', (_name, setup, points, games) => {
    expect(
      isActionLegal(playRallies(setup, ''), {
        type: 'correctScore',
        points,
        games,
      }),
    ).toBe(false);
  });
});

describe('correctServer', () => {
  test('continues the padel order from the new server', () => {
    const action = {type: 'correctServer', team: 'A', playerIndex: 1};
    expect(
      applyActions(PADEL, '', action, ...buildRallies(expandLoveGames('AA')))
        .serverId,
    ).toBe('A1');
  });

  test('sets the server in the middle of a tie-break', () => {
    const winners = `${expandLoveGames('AB'.repeat(6))} ABABA`;
    expect(
      applyActions(PADEL, winners, {
        type: 'correctServer',
        team: 'A',
        playerIndex: 0,
      }).serverId,
    ).toBe('A1');
  });

  test('sets the pickleball server number and side', () => {
    const action = {
      type: 'correctServer',
      team: 'B',
      playerIndex: 1,
      serverNumber: 1,
      side: 'right',
    };
    expect(applyActions(PICKLEBALL, 'A', action)).toMatchObject({
      scoreCall: '0-1-1',
      serverId: 'B2',
      serveSide: 'right',
    });
  });
});

describe('findResultError', () => {
  test.each([
    [null, PADEL, createSets([7, 6], [5, 7], [6, 0])],
    [{type: 'impossibleSet', setIndex: 1}, PADEL, createSets([6, 4], [6, 5])],
    [{type: 'impossibleSet', setIndex: 0}, PADEL, createSets([8, 6])],
    [{type: 'noWinner'}, PADEL, createSets([6, 4], [4, 6])],
    [
      {type: 'setAfterMatchEnd', setIndex: 2},
      PADEL,
      createSets([6, 4], [6, 4], [6, 4]),
    ],
    [null, PICKLEBALL, createSets([14, 16])],
    [{type: 'impossibleSet', setIndex: 0}, PICKLEBALL, createSets([13, 9])],
  ])('returns %j in case %#', (error, setup, sets) => {
    expect(findResultError(setup.rules, sets)).toEqual(error);
  });
});
