import type {MapProvider} from 'services/map';

export function createFakeMapProvider(): MapProvider {
  return {};
}
