import type {Files} from '.';

export function createDeviceFiles(): Files {
  return {};
}
