import {
  deepLinkToSubscriptions,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  isEligibleForIntroOfferIOS,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type ProductOrSubscription,
  type Purchase,
  type RequestPurchaseProps,
} from 'react-native-iap';

import {
  PRODUCT_IDS,
  type Entitlement,
  type Product,
  type ProductId,
  type PurchaseResult,
} from 'features/subscription';

import type {Entitlements} from '.';
import {
  findPlayOffer,
  getEntitlement,
  getErrorCode,
  getPurchaseFailure,
  getRecurringPrice,
  hasFreePhase,
  isOnSale,
  isPaid,
  SKUS,
} from './storeMapping';

const ANDROID_PACKAGE_NAME = 'app.rallycall';

async function fetchStoreProducts(): Promise<ProductOrSubscription[]> {
  await initConnection();
  const products: ProductOrSubscription[] | null = await fetchProducts({
    skus: Object.values(SKUS),
    type: 'all',
  });
  return (products ?? []).filter(isOnSale);
}

async function hasFreeTrial(product: ProductOrSubscription): Promise<boolean> {
  if (product.platform === 'ios' && product.type === 'subs') {
    const groupId = product.subscriptionGroupIdIOS;
    return groupId && product.introductoryPricePaymentModeIOS === 'free-trial'
      ? isEligibleForIntroOfferIOS(groupId)
      : false;
  }
  const offer = findPlayOffer(product);
  return offer !== undefined && hasFreePhase(offer);
}

async function listProducts(): Promise<Product[]> {
  const storeProducts = await fetchStoreProducts();
  const products: Product[] = [];
  for (const id of PRODUCT_IDS) {
    const product = storeProducts.find(candidate => candidate.id === SKUS[id]);
    if (product) {
      products.push({
        id,
        displayPrice: getRecurringPrice(product),
        hasFreeTrial: await hasFreeTrial(product),
      });
    }
  }
  return products;
}

/** Google refunds a purchase that is unfinished after three days; iOS reports it again at each launch. */
async function finishPurchase(purchase: Purchase): Promise<void> {
  const isAcknowledged =
    'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid;
  if (isPaid(purchase) && !isAcknowledged) {
    // A failure must not withhold Pro; the next `getCurrentEntitlement` tries again.
    await finishTransaction({purchase, isConsumable: false}).catch(
      () => undefined,
    );
  }
}

async function getCurrentEntitlement(): Promise<Entitlement> {
  await initConnection();
  const purchases = await getAvailablePurchases();
  await Promise.all(purchases.map(finishPurchase));
  return getEntitlement(purchases);
}

async function createPurchaseRequest(
  id: ProductId,
): Promise<RequestPurchaseProps> {
  const sku = SKUS[id];
  const product = (await fetchStoreProducts()).find(
    candidate => candidate.id === sku,
  );
  if (id === 'lifetime') {
    return {type: 'in-app', request: {apple: {sku}, google: {skus: [sku]}}};
  }
  const offerToken = product && findPlayOffer(product)?.offerTokenAndroid;
  const subscriptionOffers = offerToken ? [{sku, offerToken}] : [];
  return {
    type: 'subs',
    request: {apple: {sku}, google: {skus: [sku], subscriptionOffers}},
  };
}

/** `requestPurchase` does not return the outcome: it arrives through the listeners. */
async function waitForPurchase(id: ProductId): Promise<Purchase> {
  const request = await createPurchaseRequest(id);
  const subscriptions: {remove(): void}[] = [];
  try {
    return await new Promise<Purchase>((resolve, reject) => {
      subscriptions.push(
        purchaseUpdatedListener(
          purchase => purchase.productId === SKUS[id] && resolve(purchase),
        ),
        purchaseErrorListener(reject),
      );
      requestPurchase(request).catch(reject);
    });
  } finally {
    subscriptions.forEach(subscription => subscription.remove());
  }
}

async function purchaseProduct(id: ProductId): Promise<PurchaseResult> {
  try {
    const purchase = await waitForPurchase(id);
    if (!isPaid(purchase)) {
      return {
        status: purchase.purchaseState === 'pending' ? 'pending' : 'refused',
      };
    }
    return {status: 'success', entitlement: getEntitlement([purchase])};
  } catch (error) {
    if (getErrorCode(error) !== 'already-owned') {
      return {status: getPurchaseFailure(error)};
    }
    const entitlement = await getCurrentEntitlement();
    return entitlement.tier === 'pro'
      ? {status: 'success', entitlement}
      : {status: 'refused'};
  }
}

export function createDeviceEntitlements(): Entitlements {
  return {
    products: listProducts,
    purchase: purchaseProduct,
    current: getCurrentEntitlement,
    async restore() {
      await initConnection();
      await restorePurchases();
      return getCurrentEntitlement();
    },
    subscribe(listener) {
      const subscription = purchaseUpdatedListener(async purchase => {
        await finishPurchase(purchase);
        listener();
      });
      return () => subscription.remove();
    },
    openSubscriptionSettings: id =>
      deepLinkToSubscriptions({
        skuAndroid: SKUS[id],
        packageNameAndroid: ANDROID_PACKAGE_NAME,
      }),
  };
}
