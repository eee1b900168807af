import {clickRallies} from 'test/browser/liveScore';
import {
  clickControl,
  PHONE_VIEWPORT,
  setPreviewChoice,
  waitForText,
} from 'test/browser/preview';

import type {Scenario} from '../scenario';

const LONG_NAME = 'María de los Ángeles Fernández';
const PEOPLE_TAB = {name: 'Tabs', params: {tab: 'people'}} as const;

export const scenarios: Scenario[] = [
  {
    name: 'people-free',
    route: PEOPLE_TAB,
    async run(page, captureState) {
      await waitForText(page, 'Who do you play with?');
      await captureState('empty');
      await clickControl(page, 'Add a player');
      await page.getByLabel('New player’s name').fill(LONG_NAME);
      await clickControl(page, 'Save');
      await waitForText(page, 'Not played yet');
      await captureState('list');
      await clickControl(page, /^María/);
      await captureState('player-locked');
    },
  },
  {
    name: 'people-pro',
    sample: 48,
    route: PEOPLE_TAB,
    controls: {tier: 'pro'},
    async run(page, captureState) {
      await waitForText(page, 'Best partner');
      await captureState('list');
      await clickControl(page, /^Leo/);
      await waitForText(page, 'Head to head');
      await captureState('player');
      await clickControl(page, 'Merge');
      await captureState('merge');
      await clickControl(page, 'Tom');
      await clickControl(page, 'Merge players');
      await waitForText(page, /were both in a match/);
      await captureState('merge-refused');
    },
  },
  {
    name: 'people-large-spanish',
    sample: 48,
    route: {name: 'Player', params: {playerId: 'sample-player-0'}},
    controls: {tier: 'pro', textSize: '200%'},
    locale: 'es-ES',
    async run(page, captureState) {
      await waitForText(page, 'Cara a cara');
      await captureState('player');
    },
  },
  {
    name: 'people-badges',
    sample: 12,
    route: {name: 'Badges'},
    async run(page, captureState) {
      await waitForText(page, 'Still to earn');
      await captureState('list');
      await clickControl(page, /^Centurion/);
      await captureState('locked');
      await clickControl(page, 'Back');
      await clickControl(page, /^Comeback/);
      await captureState('share');
    },
  },
  {
    name: 'people-unlock',
    async run(page, captureState) {
      await clickControl(page, 'New match');
      await clickControl(page, 'Pickleball', 'radio');
      await clickControl(page, 'Start');
      await clickRallies(page, 'A'.repeat(11));
      await waitForText(page, 'Match summary');
      await clickControl(page, 'Back');
      await waitForText(page, '3 badges unlocked');
      await captureState('home');
      await page
        .getByRole('button', {name: 'Dismiss'})
        .waitFor({state: 'hidden'});
      await captureState('strip');
    },
  },
  {
    name: 'people-courts',
    sample: 48,
    route: {name: 'CourtsMap'},
    controls: {location: 'denied'},
    async run(page, captureState) {
      await waitForText(page, 'Your courts');
      await captureState('map');
      await clickControl(page, /^Office rooftop/);
      await clickControl(page, 'I’m here: pin it');
      await captureState('denied');
    },
  },
  {
    name: 'people-cluster',
    sample: 12,
    route: {name: 'CourtsMap'},
    // A resize frames all courts again.
    viewports: [PHONE_VIEWPORT],
    async run(page, captureState) {
      await clickControl(page, /^3 courts/);
      await page.getByRole('button', {name: 'Pin: Parque Norte'}).waitFor();
      await captureState('opened');
    },
  },
  {
    name: 'people-no-courts',
    route: {name: 'CourtsMap'},
    async run(page, captureState) {
      await waitForText(page, 'No courts yet');
      await captureState('map');
    },
  },
  {
    name: 'people-leaderboards',
    sample: 48,
    route: {name: 'Tabs', params: {tab: 'progress'}},
    async run(page, captureState) {
      await clickControl(page, 'Leaderboards', 'radio');
      await waitForText(page, 'See where you rank');
      await captureState('signed-out');
      await clickControl(page, 'Join with Game Center');
      await waitForText(page, 'Friends');
      await captureState('signed-in');
      await setPreviewChoice(page, 'gameNetwork', 'notConfigured');
      await clickControl(page, 'Stop sharing my totals');
      await waitForText(page, 'Your totals so far');
      await captureState('not-configured');
    },
  },
];
