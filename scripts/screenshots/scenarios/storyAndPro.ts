import {pickDrawnPhoto} from 'test/browser/images';
import {
  clickControl,
  setPreviewChoice,
  waitForText,
} from 'test/browser/preview';

import type {Scenario} from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'story',
    sample: 1,
    route: {name: 'Story', params: {matchId: 'sample-match-0'}},
    async run(page, captureState) {
      await waitForText(page, 'Points won');
      await captureState('poster');
      await setPreviewChoice(page, 'tier', 'pro');
      await clickControl(page, 'Layout');
      await clickControl(page, 'Layout');
      await captureState('numerals');
      await clickControl(page, 'Layout');
      await clickControl(page, 'Layout');
      await pickDrawnPhoto(page, 'Photo');
      await clickControl(page, 'Stickers');
      await clickControl(page, 'Top smash', 'switch');
      await clickControl(page, 'Won on serve', 'switch');
      await captureState('sticker-sheet');
      await clickControl(page, 'Done');
      await captureState('broadcast');
    },
  },
  {
    name: 'paywall',
    route: {name: 'Paywall', params: {reason: 'largeNights'}},
    async run(page, captureState) {
      await waitForText(page, 'First week free');
      await captureState('plans');
      for (const outcome of ['cancelled', 'pending', 'refused']) {
        await setPreviewChoice(page, 'store', outcome);
        await clickControl(page, 'Start free week');
        await captureState(outcome);
      }
      await clickControl(page, 'Privacy', 'link');
      await captureState('privacy');
      await clickControl(page, 'Back');
      await clickControl(page, 'Terms of use', 'link');
      await captureState('terms');
    },
  },
  {
    name: 'paywall-spanish',
    locale: 'es-ES',
    controls: {store: 'offline'},
    route: {name: 'Paywall', params: {}},
    async run(page, captureState) {
      await waitForText(page, 'No hay conexión con la tienda');
      await captureState('unreachable');
    },
  },
  {
    name: 'paywall-large-text',
    controls: {textSize: '200%'},
    route: {name: 'Paywall', params: {reason: 'partnerStats'}},
    async run(page, captureState) {
      await waitForText(page, 'First week free');
      await captureState('plans');
    },
  },
];
