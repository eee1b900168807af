import {joinLeaderboards} from 'data/redux/leaderboards/thunks';
import {
  recordRally,
  reopenMatch,
  startRematch,
} from 'data/redux/liveMatch/thunks';
import {startRuntime, type AppRuntime} from 'data/redux/store';
import type {Match} from 'features/matches';
import {getCourt, saveCourt} from 'repositories/courts';
import {saveRecords, seedDatabase} from 'test/builders/database';
import {buildCourt, buildGame, buildResult} from 'test/builders/people';
import {createFakeServices} from 'test/fakes';

const MATCH_POINT = 'A'.repeat(10);

let runtime: AppRuntime;

async function startApp(matches: Match[] = []) {
  const services = createFakeServices();
  await seedDatabase(services, async transaction => {
    await saveRecords(transaction, {matches});
    await saveCourt(transaction, buildCourt('Arena'));
  });
  runtime = await startRuntime(services);
  jest.useFakeTimers();
  return {...services, dispatch: runtime.store.dispatch};
}

afterEach(async () => {
  await runtime.stopRuntime();
  jest.useRealTimers();
});

test('a win is submitted to the leaderboards a minute later', async () => {
  const {dispatch, leaderboards} = await startApp([buildGame(0, MATCH_POINT)]);
  await dispatch(joinLeaderboards());

  await dispatch(recordRally('A'));
  await jest.advanceTimersByTimeAsync(60_000);

  expect(leaderboards.scores).toEqual({pickleballWins: 1, matchesPlayed: 1});
});

test('a match point that is undone within the minute is never submitted', async () => {
  const {dispatch, leaderboards} = await startApp([buildGame(0, MATCH_POINT)]);
  await dispatch(joinLeaderboards());

  await dispatch(recordRally('A'));
  await jest.advanceTimersByTimeAsync(50_000);
  await dispatch(reopenMatch(buildGame(0, `${MATCH_POINT}A`)));
  await jest.advanceTimersByTimeAsync(60_000);

  expect(leaderboards.scores).toEqual({});
});

test.each([
  ['granted', {latitude: 40.45, longitude: -3.69}],
  ['undetermined', null],
] as const)(
  'with the permission %s, starting a match gives its court the coordinates %j',
  async (permission, expected) => {
    const services = await startApp();
    services.location.permission = permission;

    await services.dispatch(
      startRematch(buildResult(0, 'A', {courtId: 'Arena'})),
    );
    await jest.advanceTimersByTimeAsync(0);

    await seedDatabase(services, async transaction =>
      expect((await getCourt(transaction, 'Arena'))?.coordinates).toEqual(
        expected,
      ),
    );
  },
);
