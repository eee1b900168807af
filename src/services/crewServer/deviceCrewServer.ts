import type {CrewServer} from '.';

export function createDeviceCrewServer(): CrewServer {
  return {};
}
