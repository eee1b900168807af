import type {Entitlement, Tier} from 'features/subscription';

export function createFakeEntitlements() {
  let entitlement: Entitlement = {tier: 'free'};
  return {
    current: async () => entitlement,
    setTier(tier: Tier) {
      entitlement =
        tier === 'pro' ? {tier, product: 'lifetime', expiresAt: null} : {tier};
    },
  };
}
