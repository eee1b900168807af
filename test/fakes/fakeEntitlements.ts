import type {
  Entitlement,
  Product,
  ProductId,
  PurchaseResult,
  Tier,
} from 'features/subscription';

import {createListeners} from './listeners';

export function createFakeEntitlements() {
  const transactions = createListeners<void>();
  let entitlement: Entitlement = {tier: 'free'};

  function assertReachable(): void {
    if (store.outcome === 'offline') {
      throw new Error('The fake store is offline');
    }
  }

  const store = {
    /** The result of each purchase. With `offline`, every other call rejects. */
    outcome: 'success' as PurchaseResult['status'],
    isTrialEligible: true,
    subscribe: transactions.subscribe,
    /** Changes what the store account owns, as an expiry or a late approval does. */
    setTier(tier: Tier) {
      entitlement =
        tier === 'pro' ? {tier, product: 'yearly', expiresAt: null} : {tier};
      transactions.emit();
    },
    async products(): Promise<Product[]> {
      assertReachable();
      return [
        {
          id: 'yearly',
          displayPrice: '€29.99',
          hasFreeTrial: store.isTrialEligible,
        },
        {id: 'monthly', displayPrice: '€4.99', hasFreeTrial: false},
        {id: 'lifetime', displayPrice: '€69.99', hasFreeTrial: false},
      ];
    },
    async purchase(product: ProductId): Promise<PurchaseResult> {
      if (store.outcome !== 'success') {
        return {status: store.outcome};
      }
      entitlement = {tier: 'pro', product, expiresAt: null};
      return {status: 'success', entitlement};
    },
    async current(): Promise<Entitlement> {
      assertReachable();
      return entitlement;
    },
    restore: (): Promise<Entitlement> => store.current(),
    openSubscriptionSettings: async (): Promise<void> => assertReachable(),
  };
  return store;
}
