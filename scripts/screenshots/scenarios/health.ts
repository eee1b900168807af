import {clickRallies} from 'test/browser/liveScore';
import {clickControl, waitForText} from 'test/browser/preview';

import type {Scenario} from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'health-denied',
    controls: {health: 'denied'},
    async run(page, captureState) {
      await clickControl(page, 'New match');
      await clickControl(page, 'Pickleball', 'radio');
      await clickControl(page, 'Start');
      await clickRallies(page, 'A'.repeat(11));
      await waitForText(page, /No workout saved/);
      await captureState('summary');
      await clickControl(page, 'Back');
      await clickControl(page, 'History', 'tab');
      await waitForText(page, /No workout saved/);
      await captureState('history');
    },
  },
  {
    name: 'health-settings',
    controls: {health: 'notRequested'},
    route: {name: 'Settings'},
    async run(page, captureState) {
      await page.getByText('It’s my racket arm').scrollIntoViewIfNeeded();
      await captureState('not-connected');
    },
  },
];
