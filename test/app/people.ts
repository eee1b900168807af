import type {Transaction} from 'data/sqlite/database';
import type {Match} from 'features/matches';
import type {InitialRoute} from 'scenes';
import {buildPlayer, saveRecords, seedDatabase} from 'test/builders/database';
import {createFakeServices, type FakeServices} from 'test/fakes';

import {launchApp} from './launchApp';

const PLAYERS = [
  buildPlayer('me', 'Maya'),
  buildPlayer('leo', 'Leo'),
  buildPlayer('ines', 'Inés'),
  buildPlayer('tom', 'Tom'),
  buildPlayer('ana', 'Ana'),
];

type LaunchOptions = {
  matches?: Match[];
  isPro?: boolean;
  services?: FakeServices;
  /** Stores further records. */
  write?(transaction: Transaction): Promise<unknown>;
};

/** Launches the app with the players of `test/builders/people`, and Ana. */
export async function launchWithPeople(
  initialRoute: InitialRoute,
  {matches, isPro, services = createFakeServices(), write}: LaunchOptions = {},
) {
  services.entitlements.setTier(isPro ? 'pro' : 'free');
  await seedDatabase(services, async transaction => {
    await saveRecords(transaction, {players: PLAYERS, matches});
    await write?.(transaction);
  });
  return launchApp({services, initialRoute});
}
