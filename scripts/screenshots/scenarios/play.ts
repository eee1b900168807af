import type {Page} from 'playwright-core';

import {clickRallies} from 'test/browser/liveScore';
import {
  clickControl,
  dragMouse,
  getPreviewUrl,
  setPreviewChoice,
  waitForText,
} from 'test/browser/preview';

import type {Scenario} from '../scenario';

const LONG_NAME = 'María de los Ángeles Fernández';

/** Bytes 60 to 63 of an SQLite file hold its `user_version`. */
async function raiseSchemaVersion(page: Page): Promise<void> {
  await page.evaluate(`new Promise(resolve => {
    indexedDB.open('keyval-store').onsuccess = ({target}) => {
      const store = target.result.transaction('keyval', 'readwrite').objectStore('keyval');
      store.transaction.oncomplete = resolve;
      store.get('records.sqlite').onsuccess = ({target: {result: bytes}}) =>
        store.put(bytes.fill(1, 60, 64), 'records.sqlite');
    };
  })`);
}

/** Makes the next scene that formats a date throw, and silences React's report of that error. */
async function breakDateFormat(page: Page): Promise<void> {
  await page.evaluate(`
    console.error = () => undefined;
    Object.defineProperty(Intl.DateTimeFormat.prototype, 'format', {value: undefined});`);
}

export const scenarios: Scenario[] = [
  {
    name: 'play-first',
    async run(page, captureState) {
      await waitForText(page, 'Score your first match');
      await captureState('home');
      await clickControl(page, 'History', 'tab');
      await waitForText(page, 'No matches yet');
      await captureState('history');
      await clickControl(page, 'Home', 'tab');
      await clickControl(page, 'New match');
      await captureState('setup');
      await clickControl(page, 'Add player: Partner');
      await page.getByLabel('Search or add a name').fill(`${LONG_NAME}!`);
      await captureState('name-too-long');
      await page.getByLabel('Search or add a name').fill(LONG_NAME);
      await clickControl(page, /^Add “/);
      await clickControl(page, /^First serve/);
      await clickControl(page, LONG_NAME, 'radio');
      await captureState('first-serve');
      await clickControl(page, 'Done');
      await clickControl(page, 'Pickleball', 'radio');
      await captureState('setup-pickleball');
      await clickControl(page, 'Start');
      await clickRallies(page, 'AB');
      await captureState('live-pickleball');
      await setPreviewChoice(page, 'disk', 'full');
      await clickRallies(page, 'A');
      await captureState('save-failed');
    },
  },
  {
    name: 'play-season',
    sample: 48,
    async run(page, captureState) {
      await waitForText(page, 'Last match');
      await captureState('home');
      await clickControl(page, 'Rematch');
      await clickRallies(page, 'AAAA ABABAB');
      await captureState('live-padel');
      await clickControl(page, 'Match options');
      await captureState('menu');
      await clickControl(page, 'Correct the score or server');
      await captureState('correct-score');
      await clickControl(page, 'Server', 'radio');
      await captureState('correct-server');
      await clickControl(page, 'Apply');
      await clickControl(page, 'Match options');
      await clickControl(page, 'Sunlight mode', 'switch');
      await clickControl(page, 'End match');
      await captureState('end');
      await clickControl(page, 'Keep playing');
      await captureState('live-sunlight');
      await clickControl(page, 'Match options');
      await clickControl(page, /^Back to Home/);
      await captureState('home-resume');
    },
  },
  {
    name: 'history',
    sample: 48,
    route: {name: 'Tabs', params: {tab: 'history'}},
    async run(page, captureState) {
      await waitForText(page, '48 matches');
      await captureState('list');
      await dragMouse(page, {x: 330, y: 280}, {x: 180, y: 280});
      await captureState('swiped');
    },
  },
  {
    name: 'edit-players',
    sample: 1,
    route: {name: 'EditPlayers', params: {matchId: 'sample-match-0'}},
    async run(page, captureState) {
      await waitForText(page, 'The score stays as it is.');
      await captureState('lineup');
      await clickControl(page, 'Office rooftop');
      await captureState('court-picker');
    },
  },
  {
    name: 'settings',
    sample: 1,
    route: {name: 'Settings'},
    async run(page, captureState) {
      await waitForText(page, 'Spoken score');
      await captureState('top');
      await clickControl(page, 'Español', 'radio');
      await captureState('spanish');
    },
  },
  {
    name: 'launch',
    controls: {disk: 'unreadable'},
    async run(page, captureState) {
      await waitForText(page, 'Your matches won’t open');
      await captureState('database-failed');
    },
  },
  {
    name: 'error',
    sample: 3,
    async run(page, captureState) {
      await waitForText(page, 'Last match');
      await setPreviewChoice(page, 'disk', 'unreadable');
      await clickControl(page, 'History', 'tab');
      await waitForText(page, 'Try again');
      await captureState('load-failed');
      await setPreviewChoice(page, 'disk', 'working');
      await breakDateFormat(page);
      await clickControl(page, 'Try again');
      await waitForText(page, 'That one hit the net');
      await captureState('scene-crashed');
      await raiseSchemaVersion(page);
      await page.goto(getPreviewUrl({}));
      await waitForText(page, 'Update Rallycall');
      await captureState('database-newer');
    },
  },
  {
    name: 'play-large-text',
    sample: 48,
    controls: {textSize: '200%'},
    async run(page, captureState) {
      await waitForText(page, 'Last match');
      await captureState('home');
      await clickControl(page, 'History', 'tab');
      await waitForText(page, '48 matches');
      await captureState('history');
      await clickControl(page, 'Home', 'tab');
      await clickControl(page, 'New match');
      await clickControl(page, 'Pickleball', 'radio');
      await captureState('setup');
      await clickControl(page, 'Start');
      await clickRallies(page, 'AB');
      await captureState('live');
    },
  },
];
