import type {Health} from '.';

export function createDeviceHealth(): Health {
  return {};
}
