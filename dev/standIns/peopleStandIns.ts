import type {AppServices} from 'services';
import {createFakeLeaderboards} from 'test/fakes/fakeLeaderboards';
import {createFakeLocation} from 'test/fakes/fakeLocation';
import {createFakeMapProvider} from 'test/fakes/fakeMapProvider';

import type {StandInContext} from './context';

export function createPeopleStandIns(
  _context: StandInContext,
): Pick<AppServices, 'leaderboards' | 'location' | 'map'> {
  return {
    leaderboards: createFakeLeaderboards(),
    location: createFakeLocation(),
    map: createFakeMapProvider(),
  };
}
