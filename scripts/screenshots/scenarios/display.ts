import type {Page} from 'playwright-core';

import {formatDisplayLink, formatPairingCode} from 'features/display';
import {openOtherDevice, readDisplayLink} from 'test/browser/displayPairing';
import {clickRallies} from 'test/browser/liveScore';
import {
  clickControl,
  setPreviewChoice,
  waitForText,
} from 'test/browser/preview';

import type {Scenario} from '../scenario';

const LONG_NAME = 'María de los Ángeles Fernández';
const ABSENT_DISPLAY_CODE = formatPairingCode({
  host: '192.168.1.30',
  port: 50_000,
  token: '01ab0f',
});

async function startPickleball(page: Page): Promise<void> {
  await clickControl(page, 'New match');
  await clickControl(page, 'Add player: Partner');
  await page.getByLabel('Search or add a name').fill(LONG_NAME);
  await clickControl(page, /^Add “/);
  await clickControl(page, 'Pickleball', 'radio');
  await clickControl(page, 'Start');
}

export const scenarios: Scenario[] = [
  {
    name: 'display-padel',
    sample: 1,
    isLandscape: true,
    async run(page, captureState) {
      await clickControl(page, 'Rematch');
      await clickRallies(page, `${'ABBBB'.repeat(6)} BAAAA ABA`);
      await clickControl(page, 'Court Display');
      await captureState('live');
      await clickControl(page, 'Turn on sunlight mode');
      await clickControl(page, 'Swap sides');
      await clickControl(page, /^Rally to/);
      await captureState('sunlight');
    },
  },
  {
    name: 'display-portrait',
    async run(page, captureState) {
      await startPickleball(page);
      await clickRallies(page, 'A'.repeat(10));
      await clickControl(page, 'Court Display');
      await captureState('match-point');
      await clickControl(page, /^Rally to You/);
      await waitForText(page, 'Final score');
      await captureState('final');
    },
  },
  {
    name: 'display-watch',
    isLandscape: true,
    sample: 1,
    controls: {watch: 'out of range'},
    route: {name: 'CourtDisplay'},
    async run(page, captureState) {
      await waitForText(page, 'No match on court');
      await captureState('no-match');
      await clickControl(page, 'New match');
      await clickControl(page, 'On watch');
      await clickControl(page, 'Court Display');
      await waitForText(page, 'Watch disconnected – last score shown');
      await captureState('disconnected');
    },
  },
  {
    name: 'display-second',
    isLandscape: true,
    route: {name: 'SecondDisplay'},
    async run(page, captureState) {
      const link = await readDisplayLink(page);
      await captureState('code');
      const phone = await openOtherDevice(page, {controls: {link}});
      await clickControl(phone, 'Done');
      await captureState('waiting');
      await startPickleball(phone);
      await clickRallies(phone, 'AABB');
      await captureState('score');
      await setPreviewChoice(page, 'network', 'offline');
      await waitForText(page, 'Phone disconnected – last score shown');
      await captureState('disconnected');
      await clickControl(page, 'Show the pairing code');
      await captureState('offline');
    },
  },
  {
    name: 'display-large-text',
    controls: {textSize: '200%'},
    route: {name: 'PairDisplay'},
    async run(page, captureState) {
      await waitForText(page, 'Put the score courtside');
      await captureState('form');
      await clickControl(page, /^Use as a second screen/);
      await readDisplayLink(page);
      await captureState('code');
    },
  },
  {
    name: 'display-pair',
    locale: 'es-ES',
    controls: {link: formatDisplayLink(ABSENT_DISPLAY_CODE)},
    async run(page, captureState) {
      await waitForText(page, 'La pantalla no responde');
      await captureState('unreachable');
      await clickControl(page, 'Desconectar');
      await page.getByLabel('O escribe su código').fill('R2M0-2560-000T-P3AA');
      await clickControl(page, 'Conectar');
      await captureState('mistyped');
      const display = await openOtherDevice(page, {
        route: {name: 'SecondDisplay'},
      });
      await page
        .getByLabel('O escribe su código')
        .fill(await readDisplayLink(display));
      await clickControl(page, 'Conectar');
      await waitForText(page, 'Pantalla conectada');
      await captureState('connected');
    },
  },
];
