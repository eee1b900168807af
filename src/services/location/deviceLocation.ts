import type {Location} from '.';

export function createDeviceLocation(): Location {
  return {};
}
