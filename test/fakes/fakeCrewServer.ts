import type {CrewServer} from 'services/crewServer';

export function createFakeCrewServer(): CrewServer {
  return {};
}
