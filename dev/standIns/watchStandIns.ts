import type {AppServices} from 'services';
import {createFakeWatchLink} from 'test/fakes/fakeWatchLink';

import type {StandInContext} from './context';

export function createWatchStandIns(
  _context: StandInContext,
): Pick<AppServices, 'watchLink'> {
  return {watchLink: createFakeWatchLink()};
}
