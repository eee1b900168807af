import {CREW_SERVER_URL} from 'configuration';

import type {CrewServer} from '.';
import {createCrewServerClient} from './crewServerClient';

export function createDeviceCrewServer(): CrewServer {
  return createCrewServerClient(CREW_SERVER_URL, url => new WebSocket(url));
}
