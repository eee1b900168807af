import type {AppServices} from 'services';
import {createFakeSyncStore} from 'test/fakes/fakeSyncStore';
import {createFakeFiles} from 'test/fakes/fakeFiles';

import type {StandInContext} from './context';

export function createSyncStandIns(
  _context: StandInContext,
): Pick<AppServices, 'syncStore' | 'files'> {
  return {syncStore: createFakeSyncStore(), files: createFakeFiles()};
}
