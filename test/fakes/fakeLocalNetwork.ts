import type {LocalNetwork} from 'services/localNetwork';

export function createFakeLocalNetwork(): LocalNetwork {
  return {};
}
