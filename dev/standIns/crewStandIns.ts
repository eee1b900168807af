import type {AppServices} from 'services';
import {createFakeCrewServer} from 'test/fakes/fakeCrewServer';
import {createFakePushGateway} from 'test/fakes/fakePushGateway';
import {createFakeSecureStorage} from 'test/fakes/fakeSecureStorage';

import type {StandInContext} from './context';

export function createCrewStandIns(
  _context: StandInContext,
): Pick<AppServices, 'crewServer' | 'pushGateway' | 'secureStorage'> {
  return {
    crewServer: createFakeCrewServer(),
    pushGateway: createFakePushGateway(),
    secureStorage: createFakeSecureStorage(),
  };
}
