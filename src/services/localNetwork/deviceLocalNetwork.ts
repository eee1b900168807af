import type {LocalNetwork} from '.';

export function createDeviceLocalNetwork(): LocalNetwork {
  return {};
}
