import {buildSharedMatch, buildSharedNight} from 'test/builders/crews';

import {listCredits, type ResultPost} from './credits';
import {rankMembers, sumCredits} from './leaderboard';

const MEMBERS = ['ana', 'ben', 'cai', 'dan', 'eva'];

function getPoints(posts: ResultPost[]) {
  return Object.fromEntries(
    sumCredits(listCredits(posts)).map(row => [row.authorRef, row.points]),
  );
}

function buildPost(
  authorRef: string,
  options: Parameters<typeof buildSharedMatch>[0],
) {
  return {authorRef, result: buildSharedMatch(options)};
}

test('a win earns 3 points and a loss 1, for linked players only', () => {
  const post = buildPost('ana', {A: ['ana', null], B: ['ben', 'cai']});
  expect(getPoints([post])).toEqual({ana: 3, ben: 1, cai: 1});
});

test('an unfinished match earns nothing', () => {
  const post = buildPost('ana', {A: ['ana'], B: ['ben'], winner: null});
  expect(getPoints([post])).toEqual({});
});

test('a night earns 5, 3, 2 and then 1 point by rank', () => {
  expect(
    getPoints([{authorRef: 'ana', result: buildSharedNight(MEMBERS)}]),
  ).toEqual({ana: 5, ben: 3, cai: 2, dan: 1, eva: 1});
});

test('a match scored on two phones counts once', () => {
  expect(
    getPoints([
      buildPost('ana', {id: 'a', A: ['ana'], B: ['ben'], endedAt: 60}),
      buildPost('ben', {
        id: 'b',
        A: ['ben'],
        B: ['ana'],
        winner: 'B',
        startedAt: 2,
        endedAt: 61,
      }),
    ]),
  ).toEqual({ana: 3, ben: 1});
});

test('matches on two courts at the same time both count', () => {
  expect(
    getPoints([
      buildPost('ana', {id: 'a', A: ['ana'], B: ['ben']}),
      buildPost('cai', {id: 'b', A: ['cai'], B: ['dan']}),
    ]),
  ).toEqual({ana: 3, ben: 1, cai: 3, dan: 1});
});

test('a match that starts when another ends counts too', () => {
  const teams = {A: ['ana'], B: [null]};
  expect(
    getPoints([
      buildPost('ana', {...teams, id: 'a', endedAt: 60}),
      buildPost('ana', {...teams, id: 'b', startedAt: 60, endedAt: 90}),
    ]),
  ).toEqual({ana: 6});
});

test('a match finished a week later does not absorb the next day’s', () => {
  const teams = {A: ['ana'], B: [null]};
  const dayMs = 86_400_000;
  expect(
    getPoints([
      buildPost('ana', {...teams, id: 'a', endedAt: 7 * dayMs}),
      buildPost('ana', {
        ...teams,
        id: 'b',
        startedAt: dayMs,
        endedAt: dayMs + 1,
      }),
    ]),
  ).toEqual({ana: 6});
});

test('two results entered for the same instant both count', () => {
  const options = {A: ['ana'], B: [null], startedAt: 5, endedAt: 5};
  expect(
    getPoints([
      buildPost('ana', {...options, id: 'a'}),
      buildPost('ana', {...options, id: 'b'}),
    ]),
  ).toEqual({ana: 6});
});

describe('a result entered afterwards', () => {
  const HOUR_MS = 3_600_000;
  const enteredByAna = buildPost('ana', {
    id: 'a',
    A: ['ana', null],
    B: ['ben', null],
    startedAt: 20 * HOUR_MS,
    endedAt: 20 * HOUR_MS,
  });
  const buildBensPost = overrides =>
    buildPost('ben', {
      id: 'b',
      A: ['ben', null],
      B: ['ana', null],
      winner: 'B',
      sets: [{score: {A: 4, B: 6}}],
      startedAt: 9 * HOUR_MS,
      endedAt: 9 * HOUR_MS,
      ...overrides,
    });

  test.each([
    ['also entered', {}],
    ['scored live', {endedAt: 10 * HOUR_MS}],
  ])('counts once when another member %s that match', (_how, overrides) => {
    expect(getPoints([enteredByAna, buildBensPost(overrides)])).toEqual({
      ana: 3,
      ben: 1,
    });
  });

  test.each([
    ['score', {sets: [{score: {A: 3, B: 6}}]}],
    ['sport', {sport: 'pickleball'}],
    ['day', {startedAt: 45 * HOUR_MS, endedAt: 45 * HOUR_MS}],
    ['line-up', {B: ['ana', 'eva'], A: ['ben', 'cai']}],
  ])('counts apart from a match with another %s', (_field, overrides) => {
    const post = buildPost('ana', {
      id: 'a',
      A: ['ana', 'dan'],
      B: ['ben', null],
      startedAt: 20 * HOUR_MS,
      endedAt: 20 * HOUR_MS,
    });
    expect(getPoints([post, buildBensPost(overrides)]).ana).toBe(6);
  });

  test('stands for only one of another member’s equal matches', () => {
    expect(
      getPoints([enteredByAna, buildBensPost({}), buildBensPost({id: 'c'})]),
    ).toEqual({ana: 6, ben: 2});
  });

  test('counts when its time of day falls within a different match', () => {
    const liveMatch = buildBensPost({
      sets: [{score: {A: 0, B: 6}}],
      startedAt: 19 * HOUR_MS,
      endedAt: 21 * HOUR_MS,
    });
    expect(getPoints([enteredByAna, liveMatch]).ana).toBe(6);
  });
});

test('sharing a match again replaces its earlier links', () => {
  expect(
    getPoints([
      buildPost('ana', {A: ['ana'], B: ['ben']}),
      buildPost('ana', {A: ['ana'], B: ['cai']}),
    ]),
  ).toEqual({ana: 3, cai: 1});
});

test('a night shared by two members counts once', () => {
  const result = buildSharedNight(['ana', 'ben']);
  expect(
    getPoints([
      {authorRef: 'ana', result},
      {authorRef: 'ben', result},
    ]),
  ).toEqual({ana: 5, ben: 3});
});

test('members level on points and wins share a rank', () => {
  const post = buildPost('ana', {A: ['ana', 'ben'], B: ['cai', 'former']});
  const totals = sumCredits(listCredits([post]));
  expect(rankMembers(MEMBERS, totals).map(row => row.rank)).toEqual([
    1, 1, 3, 4, 4,
  ]);
});
