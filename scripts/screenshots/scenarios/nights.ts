import path from 'node:path';

import {
  addPlayer,
  enterRound,
  enterScore,
  GROUP_CHAT_LIST,
  pasteList,
} from 'test/browser/events';
import {clickRallies} from 'test/browser/liveScore';
import {
  clickControl,
  setPreviewChoice,
  waitForText,
} from 'test/browser/preview';

import {OUTPUT_DIRECTORY} from '../captureState';
import type {Scenario} from '../scenario';

const PODIUM_ANIMATION_MS = 1500;

export const scenarios: Scenario[] = [
  {
    name: 'nights-first',
    route: {name: 'Tabs', params: {tab: 'history'}},
    async run(page, captureState) {
      await clickControl(page, 'Nights', 'radio');
      await waitForText(page, 'No nights yet');
      await captureState('history');
      await clickControl(page, 'New night');
      await pasteList(page, GROUP_CHAT_LIST);
      await captureState('list');
      await clickControl(page, 'Add 14 players');
      await captureState('setup-locked');
      await clickControl(page, 'Increase: Rounds');
      await clickControl(page, '21', 'radio');
      await captureState('setup-unequal');
    },
  },
  {
    name: 'nights-play',
    sample: 3,
    controls: {tier: 'pro'},
    route: {name: 'EventSetup'},
    async run(page, captureState) {
      await waitForText(page, 'Same players and settings');
      await clickControl(page, 'Generate rounds');
      await captureState('setup');
      await pasteList(page, GROUP_CHAT_LIST);
      await clickControl(page, 'Add 14 players');
      await clickControl(page, 'Generate rounds');
      await enterRound(page, 1, [15, 8, 13]);
      await clickControl(page, 'Next round');
      await clickControl(page, 'Players and courts');
      await addPlayer(page, 'Zoe');
      await captureState('question');
      await clickControl(page, 'Not yet: pair it again');
      await clickControl(page, 'Pause Leo');
      await clickControl(page, 'Not yet: pair it again');
      await captureState('players');
      await clickControl(page, 'Back');
      await enterScore(page, 1, 15);
      await clickControl(page, /^Court 2, /);
      await clickRallies(page, 'ABABABB');
      await captureState('board');
      await clickControl(page, 'Turn on sunlight mode');
      await setPreviewChoice(page, 'disk', 'full');
      await clickRallies(page, 'A');
      await captureState('board-unsaved');
      await setPreviewChoice(page, 'disk', 'working');
      await clickControl(page, 'Try again');
      await clickControl(page, 'Back');
      await captureState('rounds');
      await clickControl(page, /^Court 1, /);
      await captureState('score');
      await clickControl(page, /^15 to /);
      await clickControl(page, 'Back');
      await captureState('home');
      await clickControl(page, /^Resume /);
      await clickControl(page, 'Night options');
      await captureState('menu');
      await clickControl(page, 'Finish early');
      await captureState('finish');
    },
  },
  {
    name: 'nights-past',
    sample: 3,
    route: {name: 'Tabs', params: {tab: 'history'}},
    async run(page, captureState) {
      await clickControl(page, 'Nights', 'radio');
      await waitForText(page, 'Riverside Americano');
      await captureState('history');
      await clickControl(page, /Riverside Americano.+the night/);
      await page.waitForTimeout(PODIUM_ANIMATION_MS);
      await captureState('podium');
      const download = page.waitForEvent('download');
      await clickControl(page, 'Share');
      await (
        await download
      ).saveAs(path.join(OUTPUT_DIRECTORY, 'nights-past-poster.png'));
      await clickControl(page, 'Rounds and scores');
      await captureState('rounds');
    },
  },
  {
    name: 'nights-spanish',
    locale: 'es-ES',
    route: {name: 'EventSetup'},
    async run(page, captureState) {
      await pasteList(page, 'Maya, Leo, Inés y María de los Ángeles Fernández');
      await clickControl(page, 'Añadir 4 jugadores');
      await clickControl(page, 'Generar rondas');
      await waitForText(page, /^Ronda 1 /);
      await captureState('rounds');
      await enterScore(page, 1, 15);
      await clickControl(page, 'Opciones del torneo');
      await clickControl(page, 'Terminar antes');
      await clickControl(page, 'Terminar el torneo');
      await page.waitForTimeout(PODIUM_ANIMATION_MS);
      await captureState('podium-tie');
    },
  },
  {
    name: 'nights-large-text',
    sample: 1,
    controls: {textSize: '200%'},
    route: {name: 'EventRounds', params: {eventId: 'sample-event-1'}},
    async run(page, captureState) {
      await waitForText(page, 'Standings');
      await captureState('rounds');
      await clickControl(page, 'See the podium');
      await page.waitForTimeout(PODIUM_ANIMATION_MS);
      await captureState('podium');
      await clickControl(page, 'Repeat this night');
      await captureState('setup');
    },
  },
  {
    name: 'nights-dropped-court',
    sample: 1,
    route: {
      name: 'CourtBoard',
      params: {eventId: 'sample-event-1', roundIndex: 0, courtIndex: 5},
    },
    async run(page, captureState) {
      await waitForText(page, 'This game is off');
      await captureState('board');
    },
  },
  {
    name: 'nights-deleted',
    route: {name: 'Podium', params: {eventId: 'deleted'}},
    async run(page, captureState) {
      await waitForText(page, 'This night is gone');
      await captureState('podium');
    },
  },
];
