import type {Health} from 'services/health';

export function createFakeHealth(): Health {
  return {};
}
