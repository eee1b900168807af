import type {AppServices} from 'services';
import {createFakeHealth} from 'test/fakes/fakeHealth';

import type {StandInContext} from './context';

export function createHealthStandIns(
  _context: StandInContext,
): Pick<AppServices, 'health'> {
  return {health: createFakeHealth()};
}
