/** In the Paywall's order. */
export const PRODUCT_IDS = ['yearly', 'monthly', 'lifetime'] as const;

export type ProductId = (typeof PRODUCT_IDS)[number];

export type Product = {
  id: ProductId;
  /** The recurring price, formatted by the store. */
  displayPrice: string;
  /** True only when this store account can still take the trial. */
  hasFreeTrial: boolean;
};

export type Entitlement =
  | {tier: 'free'}
  | {tier: 'pro'; product: ProductId; expiresAt: number | null};

export type PurchaseFailure = 'cancelled' | 'pending' | 'refused' | 'offline';

export type PurchaseResult =
  | {status: 'success'; entitlement: Entitlement}
  | {status: PurchaseFailure};

/** What the user agrees to by buying `product`. */
export function getOfferType(product: Product): ProductId | 'trial' {
  return product.id === 'yearly' && product.hasFreeTrial ? 'trial' : product.id;
}
