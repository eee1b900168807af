import type {InitialRoute} from 'scenes';
import {waitForText} from 'test/browser/preview';

import type {Scenario} from '../scenario';

const ROUTES: Record<string, InitialRoute> = {
  court: {name: 'Court', params: {courtId: 'deleted'}},
  crew: {name: 'Crew', params: {crewId: 'deleted'}},
  player: {name: 'Player', params: {playerId: 'deleted'}},
  share: {name: 'ShareToCrew', params: {matchId: 'deleted'}},
  story: {name: 'Story', params: {matchId: 'deleted'}},
};

export const scenarios: Scenario[] = Object.entries(ROUTES).map(
  ([sceneName, route]) => ({
    name: `missing-${sceneName}`,
    route,
    async run(page, captureState) {
      await waitForText(page, 'Go back');
      await captureState('record');
    },
  }),
);
