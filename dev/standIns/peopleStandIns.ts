import type {AppServices} from 'services';
import {createFakeLeaderboards} from 'test/fakes/fakeLeaderboards';
import {createFakeLocation} from 'test/fakes/fakeLocation';

import type {StandInContext} from './context';
import {SvgMapView} from './SvgMapView';

export function createPeopleStandIns({
  controls,
  device,
}: StandInContext): Pick<AppServices, 'leaderboards' | 'location' | 'map'> {
  const leaderboards = createFakeLeaderboards();
  controls.addChoice(
    'gameNetwork',
    'Game network',
    ['signedOut', 'signedIn', 'declined', 'notConfigured'],
    account => {
      leaderboards.account = account;
    },
  );
  device.networkState.subscribe(isOnline => {
    leaderboards.isOffline = !isOnline;
  });

  const location = createFakeLocation();
  const {coordinates} = location;
  controls.addChoice(
    'location',
    'Location',
    ['granted', 'denied', 'unavailable'],
    state => {
      location.permission = state === 'denied' ? 'denied' : 'granted';
      location.coordinates = state === 'unavailable' ? null : coordinates;
    },
  );

  return {leaderboards, location, map: {MapView: SvgMapView}};
}
