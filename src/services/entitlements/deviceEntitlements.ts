import type {Entitlements} from '.';

export function createDeviceEntitlements(): Entitlements {
  return {current: async () => ({tier: 'free'})};
}
