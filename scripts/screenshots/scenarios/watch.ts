import type {Page} from 'playwright-core';

import {clickRallies} from 'test/browser/liveScore';
import {
  clickControl,
  getPreviewUrl,
  setPreviewChoice,
  waitForText,
} from 'test/browser/preview';
import {openWatchPage} from 'test/browser/watch';

import type {Scenario} from '../scenario';

const LONG_NAME = 'María de los Ángeles Fernández';

/** The smallest and a large Wear OS screen, in dp. */
const WATCH_VIEWPORTS = [
  {width: 227, height: 227},
  {width: 192, height: 192},
];

async function openMatchSetup(watchPage: Page): Promise<Page> {
  const phonePage = await watchPage.context().newPage();
  await phonePage.setViewportSize({width: 390, height: 844});
  await phonePage.goto(getPreviewUrl({route: {name: 'MatchSetup'}}));
  return phonePage;
}

export const scenarios: Scenario[] = [
  {
    name: 'watch-wear',
    controls: {device: 'watch'},
    viewports: WATCH_VIEWPORTS,
    async run(page, captureState) {
      await waitForText(page, 'Start');
      await captureState('start');
      await clickControl(page, 'Options');
      await captureState('options');
      await clickControl(page, 'Games in a set: 6');
      await clickControl(page, 'Start');
      await clickRallies(page, `${'A'.repeat(16)} BBBB BAA`);
      await captureState('padel');
      await setPreviewChoice(page, 'watchScreen', 'always-on');
      await captureState('always-on');
      await setPreviewChoice(page, 'watchScreen', 'active');
      await setPreviewChoice(page, 'watchShape', 'square');
      await clickRallies(page, 'ABB');
      await captureState('square');
      await setPreviewChoice(page, 'watchShape', 'round');
      await clickControl(page, /^0–1/);
      await captureState('end');
      await clickControl(page, 'End and save');
      await captureState('summary');
      await clickControl(page, 'Done');
      await captureState('start-offline');
    },
  },
  {
    name: 'watch-wear-names',
    controls: {device: 'watch'},
    viewports: WATCH_VIEWPORTS,
    async run(page, captureState) {
      const phonePage = await openMatchSetup(page);
      await clickControl(phonePage, 'Pickleball', 'radio');
      await clickControl(phonePage, 'Add player: Opponent 1');
      await phonePage.getByLabel('Search or add a name').fill(LONG_NAME);
      await clickControl(phonePage, /^Add “/);
      await waitForText(page, LONG_NAME);
      await captureState('start');
      await clickControl(phonePage, 'On watch');
      await clickRallies(page, 'AAAAAAAAAA BB');
      await captureState('pickleball');
      await clickControl(phonePage, 'Score here');
      await clickControl(phonePage, 'Score on this phone');
      await waitForText(page, 'Moved to phone');
      await captureState('taken-over');
    },
  },
  {
    name: 'watch-wear-spanish',
    controls: {device: 'watch', watchSensors: 'denied'},
    locale: 'es-ES',
    viewports: WATCH_VIEWPORTS,
    async run(page, captureState) {
      await clickControl(page, 'Opciones');
      await clickControl(page, 'Deporte: Pádel');
      await clickControl(page, 'Empezar');
      await clickRallies(page, 'A'.repeat(10));
      await captureState('match-point');
      await setPreviewChoice(page, 'watchDisk', 'full');
      await clickRallies(page, 'A');
      await captureState('save-failed');
      await setPreviewChoice(page, 'watchDisk', 'free');
      await clickControl(page, 'Vale');
      await clickRallies(page, 'A');
      await captureState('summary');
    },
  },
  {
    name: 'watch-phone',
    route: {name: 'MatchSetup'},
    async run(page, captureState) {
      await waitForText(page, 'On watch');
      await captureState('setup');
      await clickControl(page, 'On watch');
      await waitForText(page, 'Open Rallycall on your watch to start.');
      await captureState('waiting');
      await clickRallies(await openWatchPage(page), 'ABA');
      await captureState('scoring');
      await setPreviewChoice(page, 'watch', 'out of range');
      await clickControl(page, 'Score here');
      await captureState('takeover');
    },
  },
  {
    name: 'watch-phone-busy',
    route: {name: 'MatchSetup'},
    controls: {watch: 'out of range'},
    async run(page, captureState) {
      await clickControl(await openWatchPage(page), 'Start');
      await clickControl(page, 'On watch');
      await setPreviewChoice(page, 'watch', 'in range');
      await waitForText(page, 'End the other match on your watch');
      await captureState('banner');
    },
  },
  {
    name: 'watch-phone-large-spanish',
    route: {name: 'MatchSetup'},
    controls: {textSize: '200%'},
    locale: 'es-ES',
    async run(page, captureState) {
      await waitForText(page, 'En el reloj');
      await captureState('setup');
      await clickControl(page, 'En el reloj');
      await openWatchPage(page);
      await waitForText(page, 'Anotando en el reloj');
      await setPreviewChoice(page, 'watch', 'out of range');
      await captureState('disconnected');
    },
  },
  {
    name: 'watch-settings',
    route: {name: 'Settings'},
    controls: {watch: 'newer app'},
    async run(page, captureState) {
      await page.getByText('Update needed').scrollIntoViewIfNeeded();
      await captureState('incompatible');
    },
  },
];
