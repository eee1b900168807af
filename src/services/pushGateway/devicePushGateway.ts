import type {PushGateway} from '.';

export function createDevicePushGateway(): PushGateway {
  return {};
}
