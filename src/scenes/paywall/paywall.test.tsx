import {act, screen} from '@testing-library/react-native';

import {flushUpdates, launchApp, pressControl} from 'test/app/launchApp';
import {createFakeServices} from 'test/fakes';

async function openPaywall(storeState = {}) {
  const services = createFakeServices();
  Object.assign(services.entitlements, storeState);
  await launchApp({
    services,
    initialRoute: {name: 'Paywall', params: {reason: 'largeNights'}},
  });
  return services.entitlements;
}

async function expectTier(tier: 'free' | 'pro') {
  const text = tier === 'pro' ? 'Manage subscription' : /^Bigger nights/;
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

test('names the locked feature', async () => {
  await openPaywall();
  expect(
    screen.getByText('Bring the whole crew to your night'),
  ).toBeOnTheScreen();
});

test('offers no trial to an account that is not eligible', async () => {
  await openPaywall({isTrialEligible: false});
  expect(
    await screen.findByText('€29.99 a year, renewing until you cancel.'),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/free/)).toBeNull();
});

test('a purchase buys the selected plan and closes the Paywall', async () => {
  const store = await openPaywall();
  await pressControl(/Lifetime/, 'radio');
  await pressControl('Buy lifetime');
  expect(await screen.findByText('Score your first match')).toBeOnTheScreen();
  expect(await store.current()).toMatchObject({product: 'lifetime'});
});

test.each([
  ['cancelled', /You haven’t been charged/],
  ['pending', /waiting for approval/],
  ['refused', /Check your payment method/],
  ['offline', /The store can’t be reached/],
])('a %s purchase has its own message', async (outcome, message) => {
  const store = await openPaywall();
  await screen.findByText('First week free');
  store.outcome = outcome;
  await pressControl('Start free week');
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('a pending purchase unlocks Pro once it is approved', async () => {
  const store = await openPaywall({outcome: 'pending'});
  await pressControl('Start free week');
  await act(async () => store.setTier('pro'));
  expect(await screen.findByText(/You’re on Pro/)).toBeOnTheScreen();
});

test('an unreachable store offers a retry', async () => {
  const store = await openPaywall({outcome: 'offline'});
  await screen.findByText('The store can’t be reached');
  store.outcome = 'success';
  await pressControl('Try again');
  expect(await screen.findByText('First week free')).toBeOnTheScreen();
});

test('Restore says so when the account owns nothing', async () => {
  await openPaywall();
  await pressControl('Restore');
  expect(
    screen.getByText(/has no active Rallycall Pro purchase/),
  ).toBeOnTheScreen();
});

describe('the stored entitlement', () => {
  async function launchAsPro() {
    const services = createFakeServices();
    services.entitlements.setTier('pro');
    await launchApp({services, initialRoute: {name: 'Settings'}});
    await expectTier('pro');
    await act(() => new Promise(resolve => setTimeout(resolve, 100)));
    return services;
  }

  test('stays after a restart while the store is unreachable', async () => {
    const services = await launchAsPro();
    screen.unmount();
    services.entitlements.outcome = 'offline';
    await launchApp({services, initialRoute: {name: 'Settings'}});
    await expectTier('pro');
  });

  test('ends when the store reports the expiry', async () => {
    const services = await launchAsPro();
    services.entitlements.setTier('free');
    await flushUpdates();
    await expectTier('free');
  });
});

test('an approval that arrives on the terms page closes the Paywall only afterwards', async () => {
  const store = await openPaywall();
  await pressControl('Terms of use', 'link');
  await act(async () => store.setTier('pro'));
  await flushUpdates();
  await pressControl('Back');
  expect(await screen.findByText('Score your first match')).toBeOnTheScreen();
});
