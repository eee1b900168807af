import type {AppServices} from 'services';
import {createFakeHealth} from 'test/fakes/fakeHealth';

import type {StandInContext} from './context';

/** The app reads a changed choice when it returns to the foreground or a match ends. */
export function createHealthStandIns({
  controls,
}: StandInContext): Pick<AppServices, 'health'> {
  const health = createFakeHealth();
  controls.addChoice(
    'health',
    'Health access',
    [
      'granted',
      'notRequested',
      'denied',
      'updateRequired',
      'unavailable',
      'failing',
    ],
    option => {
      health.isFailing = option === 'failing';
      health.access = option === 'failing' ? 'granted' : option;
    },
  );
  return {health};
}
