import type {PushGateway} from 'services/pushGateway';

export function createFakePushGateway(): PushGateway {
  return {};
}
