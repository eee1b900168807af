import type {AppServices} from 'services';
import {createFakeLocalNetwork} from 'test/fakes/fakeLocalNetwork';

import type {StandInContext} from './context';

export function createDisplayStandIns(
  _context: StandInContext,
): Pick<AppServices, 'localNetwork'> {
  return {localNetwork: createFakeLocalNetwork()};
}
