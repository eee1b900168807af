import type {AppServices} from 'services';

import type {Controls} from '../controls';
import {createDeviceStandIns} from './deviceStandIns';
import {createSubscriptionStandIns} from './subscriptionStandIns';
import {createPeopleStandIns} from './peopleStandIns';
import {createHealthStandIns} from './healthStandIns';
import {createDisplayStandIns} from './displayStandIns';
import {createWatchStandIns} from './watchStandIns';
import {createCrewStandIns} from './crewStandIns';
import {createSyncStandIns} from './syncStandIns';

export async function createPreviewServices(
  controls: Controls,
): Promise<AppServices> {
  const response = await fetch('/configuration.json');
  const {crewServerUrl}: {crewServerUrl: string} = await response.json();
  const device = createDeviceStandIns(controls);
  const context = {controls, device, crewServerUrl};
  return {
    ...device,
    ...createSubscriptionStandIns(context),
    ...createPeopleStandIns(context),
    ...createHealthStandIns(context),
    ...createDisplayStandIns(context),
    ...createWatchStandIns(context),
    ...createCrewStandIns(context),
    ...createSyncStandIns(context),
  };
}
