import * as iap from 'react-native-iap';

import {createDeviceEntitlements} from './deviceEntitlements';

jest.mock('react-native-iap', () => ({
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  initConnection: jest.fn(),
  isEligibleForIntroOfferIOS: jest.fn(),
  purchaseErrorListener: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  requestPurchase: jest.fn(),
  restorePurchases: jest.fn(),
}));

const store = jest.mocked(iap);
const YEARLY_SKU = 'app.rallycall.pro.yearly';
const PAID_PHASE = {formattedPrice: '€29.99', priceAmountMicros: '29990000'};
const FREE_PHASE = {formattedPrice: 'Free', priceAmountMicros: '0'};
const BASE_OFFER = {
  offerTokenAndroid: 'base',
  pricingPhasesAndroid: {pricingPhaseList: [PAID_PHASE]},
};
const TRIAL_OFFER = {
  offerTokenAndroid: 'trial',
  pricingPhasesAndroid: {pricingPhaseList: [FREE_PHASE, PAID_PHASE]},
};
const PLAY_PRODUCT = {
  id: YEARLY_SKU,
  platform: 'android',
  type: 'subs',
  displayPrice: 'Free',
  subscriptionOffers: [BASE_OFFER, TRIAL_OFFER],
};
const APP_STORE_PRODUCT = {
  id: YEARLY_SKU,
  platform: 'ios',
  type: 'subs',
  displayPrice: '€29.99',
  subscriptionGroupIdIOS: 'group',
  introductoryPricePaymentModeIOS: 'free-trial',
};
const PLAY_PURCHASE = {
  productId: YEARLY_SKU,
  purchaseState: 'purchased',
  isAcknowledgedAndroid: false,
};

const entitlements = createDeviceEntitlements();

function replyToPurchase(addListener, reply) {
  store.requestPurchase.mockImplementation(async () =>
    addListener.mock.lastCall[0](reply),
  );
}

beforeEach(() => {
  jest.resetAllMocks();
  store.fetchProducts.mockResolvedValue([PLAY_PRODUCT]);
  store.finishTransaction.mockResolvedValue();
  store.purchaseUpdatedListener.mockReturnValue({remove: jest.fn()});
  store.purchaseErrorListener.mockReturnValue({remove: jest.fn()});
});

describe('products', () => {
  test('shows the recurring price of a Play trial offer', async () => {
    expect(await entitlements.products()).toEqual([
      {id: 'yearly', displayPrice: '€29.99', hasFreeTrial: true},
    ]);
  });

  test.each([true, false])(
    'follows App Store trial eligibility %s',
    async isEligible => {
      store.fetchProducts.mockResolvedValue([APP_STORE_PRODUCT]);
      store.isEligibleForIntroOfferIOS.mockResolvedValue(isEligible);
      const [product] = await entitlements.products();
      expect(product.hasFreeTrial).toBe(isEligible);
    },
  );

  test('omits a product that Play does not sell', async () => {
    store.fetchProducts.mockResolvedValue([
      {...PLAY_PRODUCT, productStatusAndroid: 'not-found'},
    ]);
    expect(await entitlements.products()).toEqual([]);
  });
});

describe('purchase', () => {
  test('succeeds when the listener reports the purchase', async () => {
    replyToPurchase(store.purchaseUpdatedListener, PLAY_PURCHASE);
    expect(await entitlements.purchase('yearly')).toEqual({
      status: 'success',
      entitlement: {tier: 'pro', product: 'yearly', expiresAt: null},
    });
  });

  test('requests the trial offer', async () => {
    replyToPurchase(store.purchaseUpdatedListener, PLAY_PURCHASE);
    await entitlements.purchase('yearly');
    expect(
      store.requestPurchase.mock.lastCall[0].request.google.subscriptionOffers,
    ).toEqual([{sku: YEARLY_SKU, offerToken: 'trial'}]);
  });

  test('grants nothing for a pending purchase', async () => {
    replyToPurchase(store.purchaseUpdatedListener, {
      ...PLAY_PURCHASE,
      purchaseState: 'pending',
    });
    expect(await entitlements.purchase('yearly')).toEqual({status: 'pending'});
  });

  test.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['network-error', 'offline'],
    ['billing-unavailable', 'refused'],
  ])('maps error code %s to %s', async (code, status) => {
    replyToPurchase(store.purchaseErrorListener, {code});
    expect(await entitlements.purchase('yearly')).toEqual({status});
  });

  test('succeeds for a product that the account already owns', async () => {
    store.requestPurchase.mockRejectedValue({code: 'already-owned'});
    store.getAvailablePurchases.mockResolvedValue([PLAY_PURCHASE]);
    expect((await entitlements.purchase('yearly')).status).toBe('success');
  });
});

describe('current', () => {
  test('finishes only the paid purchase that is unacknowledged', async () => {
    store.getAvailablePurchases.mockResolvedValue([
      {...PLAY_PURCHASE, isAcknowledgedAndroid: true},
      {...PLAY_PURCHASE, purchaseState: 'pending'},
      PLAY_PURCHASE,
    ]);
    await entitlements.current();
    expect(store.finishTransaction.mock.calls).toEqual([
      [{purchase: PLAY_PURCHASE, isConsumable: false}],
    ]);
  });

  test('is free for a suspended subscription', async () => {
    store.getAvailablePurchases.mockResolvedValue([
      {...PLAY_PURCHASE, isSuspendedAndroid: true},
    ]);
    expect(await entitlements.current()).toEqual({tier: 'free'});
  });

  test('extends an App Store expiry to the end of the grace period', async () => {
    store.getAvailablePurchases.mockResolvedValue([
      {
        productId: YEARLY_SKU,
        purchaseState: 'purchased',
        expirationDateIOS: 1000,
        renewalInfoIOS: {gracePeriodExpirationDate: 2000},
      },
    ]);
    expect(await entitlements.current()).toMatchObject({expiresAt: 2000});
  });

  test('rejects when the store is unreachable', async () => {
    store.getAvailablePurchases.mockRejectedValue({code: 'network-error'});
    await expect(entitlements.current()).rejects.toEqual({
      code: 'network-error',
    });
  });
});
