import type {MapProvider} from '.';

export function createDeviceMapProvider(): MapProvider {
  return {};
}
