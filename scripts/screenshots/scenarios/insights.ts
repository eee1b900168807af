import type {Page} from 'playwright-core';

import {clickRallies} from 'test/browser/liveScore';
import {
  clickControl,
  setPreviewChoice,
  waitForText,
} from 'test/browser/preview';

import type {Scenario} from '../scenario';

const LONG_NAME = 'María de los Ángeles Fernández';

async function scrollToHeading(page: Page, name: string): Promise<void> {
  await page
    .getByRole('heading', {name, exact: true})
    .evaluate(heading => heading.scrollIntoView({block: 'start'}));
}

export const scenarios: Scenario[] = [
  {
    name: 'insights-summary',
    sample: 48,
    route: {name: 'MatchSummary', params: {matchId: 'sample-match-0'}},
    async run(page, captureState) {
      await page
        .getByRole('img', {name: /^Momentum/})
        .last()
        .click();
      await captureState('top');
      await scrollToHeading(page, 'Stats');
      await captureState('stats');
      await page.getByRole('img', {name: /^Heart rate/}).click();
      await scrollToHeading(page, 'Your shots');
      await captureState('workout');
      await clickControl(page, /min drill$/);
      await captureState('drill');
      await clickControl(page, 'Back');
      await clickControl(page, 'Share');
      await captureState('share');
    },
  },
  {
    name: 'insights-older',
    sample: 2,
    route: {name: 'MatchSummary', params: {matchId: 'sample-match-1'}},
    async run(page, captureState) {
      await waitForText(page, 'See how it was decided');
      await captureState('locked');
      await setPreviewChoice(page, 'tier', 'pro');
      await scrollToHeading(page, 'Stats');
      await captureState('pickleball');
    },
  },
  {
    name: 'insights-missing',
    route: {name: 'MatchSummary', params: {matchId: 'deleted'}},
    async run(page, captureState) {
      await waitForText(page, 'This match is gone');
      await captureState('summary');
      await clickControl(page, 'Go back');
      await clickControl(page, 'Progress', 'tab');
      await waitForText(page, 'No padel matches yet');
      await captureState('progress');
      await clickControl(page, 'Home', 'tab');
      await clickControl(page, 'New match');
      await clickControl(page, 'Start');
      await clickRallies(page, 'ABAAB');
      await clickControl(page, 'Match options');
      await clickControl(page, 'End match');
      await clickControl(page, 'Save as unfinished');
      await waitForText(page, 'Too short to call.');
      await captureState('unfinished');
    },
  },
  {
    name: 'insights-add',
    controls: {tier: 'pro'},
    route: {name: 'AddResult'},
    async run(page, captureState) {
      await clickControl(page, 'Add player: Partner');
      await page.getByLabel('Search or add a name').fill(LONG_NAME);
      await clickControl(page, /^Add “/);
      await clickControl(page, /Day played$/);
      await captureState('day');
      await page.getByRole('radio', {checked: true}).last().click();
      await page.getByLabel('Set 1: Us').fill('7');
      await page.getByLabel('Set 1: Them').fill('6');
      await page.getByLabel('Set 2: Us').fill('6');
      await page.getByLabel('Set 2: Them').fill('5');
      await clickControl(page, 'Save result');
      await captureState('impossible');
      await page.getByLabel('Set 2: Them').fill('3');
      await clickControl(page, 'Save result');
      await waitForText(page, 'Just the result');
      await captureState('saved');
      await clickControl(page, 'Back');
      await clickControl(page, 'Progress', 'tab');
      await waitForText(page, 'Not enough play yet');
      await captureState('too-few');
    },
  },
  {
    name: 'insights-progress',
    sample: 48,
    route: {name: 'Tabs', params: {tab: 'progress'}},
    async run(page, captureState) {
      await waitForText(page, 'Watch your game grow');
      await captureState('locked');
      await clickControl(page, 'Week', 'radio');
      await captureState('week-locked');
      await setPreviewChoice(page, 'tier', 'pro');
      await clickControl(page, 'Previous week');
      await captureState('week');
      await clickControl(page, 'Trends', 'radio');
      await captureState('trends');
    },
  },
  {
    name: 'insights-large-text',
    sample: 12,
    controls: {textSize: '200%', tier: 'pro'},
    route: {name: 'MatchSummary', params: {matchId: 'sample-match-0'}},
    async run(page, captureState) {
      await scrollToHeading(page, 'Stats');
      await captureState('stats');
      await clickControl(page, 'Back');
      await clickControl(page, 'Progress', 'tab');
      await captureState('trends');
    },
  },
  {
    name: 'insights-spanish',
    sample: 12,
    locale: 'es-ES',
    controls: {tier: 'pro'},
    route: {name: 'MatchSummary', params: {matchId: 'sample-match-1'}},
    async run(page, captureState) {
      await waitForText(page, 'Entrenador');
      await captureState('summary');
      await clickControl(page, 'Atrás');
      await clickControl(page, 'Progreso', 'tab');
      await clickControl(page, 'Semana', 'radio');
      await captureState('week');
    },
  },
];
