import type {
  ProductOrSubscription,
  Purchase,
  SubscriptionOffer,
} from 'react-native-iap';

import type {
  Entitlement,
  ProductId,
  PurchaseFailure,
} from 'features/subscription';

/** The product ids in App Store Connect and in the Play Console. */
export const SKUS: Record<ProductId, string> = {
  yearly: 'app.rallycall.pro.yearly',
  monthly: 'app.rallycall.pro.monthly',
  lifetime: 'app.rallycall.pro.lifetime',
};

const PRODUCTS_BY_PRECEDENCE: ProductId[] = ['lifetime', 'yearly', 'monthly'];

const FAILURES_BY_ERROR_CODE: Record<string, PurchaseFailure> = {
  'user-cancelled': 'cancelled',
  'deferred-payment': 'pending',
  pending: 'pending',
  'init-connection': 'offline',
  'network-error': 'offline',
  'service-disconnected': 'offline',
  'service-error': 'offline',
  'service-timeout': 'offline',
};

export function getErrorCode(error: unknown): string {
  return String((error as {code?: unknown} | null)?.code);
}

export function getPurchaseFailure(error: unknown): PurchaseFailure {
  return FAILURES_BY_ERROR_CODE[getErrorCode(error)] ?? 'refused';
}

export function isPaid(purchase: Purchase): boolean {
  const isSuspended =
    'isSuspendedAndroid' in purchase && purchase.isSuspendedAndroid;
  return purchase.purchaseState === 'purchased' && !isSuspended;
}

/** Google Play reports no expiry date: a subscription is active while the store lists it. */
function getExpiry(purchase: Purchase): number | null {
  if (!('expirationDateIOS' in purchase)) {
    return null;
  }
  return (
    purchase.renewalInfoIOS?.gracePeriodExpirationDate ??
    purchase.expirationDateIOS ??
    null
  );
}

export function getEntitlement(purchases: Purchase[]): Entitlement {
  for (const product of PRODUCTS_BY_PRECEDENCE) {
    const purchase = purchases.find(
      candidate => candidate.productId === SKUS[product] && isPaid(candidate),
    );
    if (purchase) {
      return {tier: 'pro', product, expiresAt: getExpiry(purchase)};
    }
  }
  return {tier: 'free'};
}

export function hasFreePhase(offer: SubscriptionOffer): boolean {
  const phases = offer.pricingPhasesAndroid?.pricingPhaseList ?? [];
  return phases.some(phase => phase.priceAmountMicros === '0');
}

/** Google Play lists only the offers for which the account is eligible; a trial comes first. */
export function findPlayOffer(
  product: ProductOrSubscription,
): SubscriptionOffer | undefined {
  if (product.platform !== 'android' || product.type !== 'subs') {
    return undefined;
  }
  return (
    product.subscriptionOffers.find(hasFreePhase) ??
    product.subscriptionOffers[0]
  );
}

/** On Google Play, `displayPrice` can be that of a free first phase; the last phase is the one that recurs. */
export function getRecurringPrice(product: ProductOrSubscription): string {
  const phases = findPlayOffer(product)?.pricingPhasesAndroid?.pricingPhaseList;
  return phases?.at(-1)?.formattedPrice ?? product.displayPrice;
}

export function isOnSale(product: ProductOrSubscription): boolean {
  return (
    product.platform === 'ios' ||
    (product.productStatusAndroid ?? 'ok') === 'ok'
  );
}
