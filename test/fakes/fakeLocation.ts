import type {Location} from 'services/location';

export function createFakeLocation(): Location {
  return {};
}
