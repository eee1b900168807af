import {joinSampleCrew, pickPhoto, sendMessage} from 'test/browser/crews';
import {
  clickControl,
  runPreviewAction,
  setPreviewChoice,
  waitForText,
} from 'test/browser/preview';

import type {Scenario} from '../scenario';

const CREWS_TAB = {name: 'Tabs', params: {tab: 'crews'}} as const;

export const scenarios: Scenario[] = [
  {
    name: 'crews-first',
    route: CREWS_TAB,
    async run(page, captureState) {
      await waitForText(page, 'Bring your crew together');
      await captureState('intro');
      await clickControl(page, 'Join with a link');
      await page
        .getByLabel('Invite link')
        .fill('Join us: rallycall://join#q3Vd');
      await captureState('join-damaged');
      await clickControl(page, 'Back');
      await clickControl(page, 'Start a crew');
      await page.getByLabel('Crew name').fill('Wednesday Night Padel Warriors');
      await clickControl(page, 'Create crew');
      await captureState('create');
      await page.getByLabel('Your name in the crew').fill('Maya');
      await clickControl(page, 'Create crew');
      await waitForText(page, 'First serve is yours');
      await captureState('feed-empty');
      await clickControl(page, 'Invite players');
      await captureState('invite');
      await clickControl(page, 'Close');
      await runPreviewAction(page, 'sampleCrew');
      await waitForText(page, '5 members');
      await captureState('join');
      await clickControl(page, 'Join crew');
      await waitForText(page, 'Noor won Thursday Americano');
      await clickControl(page, 'Back');
      await clickControl(page, 'Back');
      await runPreviewAction(page, 'sampleCrewPost');
      await waitForText(page, 'Anyone for an hour');
      await captureState('list');
    },
  },
  {
    name: 'crews-member',
    sample: 6,
    async run(page, captureState) {
      await joinSampleCrew(page);
      await page
        .locator('img[src^="data:image/jpeg"]')
        .waitFor({state: 'attached'});
      await setPreviewChoice(page, 'network', 'offline');
      await sendMessage(
        page,
        'Court 2 is booked for Sunday at 10: https://example.com/bookings/riverside/court-2',
      );
      await waitForText(page, 'Pending');
      await captureState('feed-offline');
      await setPreviewChoice(page, 'network', 'online');
      await clickControl(page, 'Options for Inés’s post');
      await captureState('post-menu');
      await clickControl(page, /^Report/);
      await captureState('report');
      await clickControl(page, 'Spam');
      await clickControl(page, 'Add to the feed');
      await clickControl(page, 'Share a match');
      await captureState('result-picker');
      await page
        .getByRole('button', {name: /against/})
        .first()
        .click();
      await waitForText(page, 'Who played?');
      await captureState('share');
      await clickControl(page, 'Post');
      await clickControl(page, 'Add to the feed');
      await pickPhoto(page, 'Add a photo');
      await waitForText(page, 'Add a caption');
      await captureState('attachment');
      await clickControl(page, 'Leaderboard', 'radio');
      await captureState('leaderboard');
      await clickControl(page, 'Feed', 'radio');
      await runPreviewAction(page, 'sampleCrewRemove');
      await waitForText(page, 'The owner removed you');
      await captureState('removed');
    },
  },
  {
    name: 'crews-owner',
    controls: {notifications: 'denied'},
    async run(page, captureState) {
      await joinSampleCrew(page);
      await clickControl(page, /^Noor won/);
      await captureState('night');
      await clickControl(page, 'Close');
      await clickControl(page, 'Photo from María de los Ángeles Fernández');
      await captureState('photo');
      await clickControl(page, 'Back');
      await runPreviewAction(page, 'sampleCrewTransfer');
      await clickControl(page, 'Review');
      await captureState('reports');
      await clickControl(page, 'Back');
      await clickControl(page, 'Members', 'radio');
      await captureState('members');
      await clickControl(page, 'Edit crew');
      await captureState('edit');
      await clickControl(page, 'Back');
      await clickControl(page, /^Tom/);
      await clickControl(page, /^Block Tom/);
      await clickControl(page, 'Block');
      await clickControl(page, 'Back');
      await clickControl(page, 'Settings');
      await page.getByText('Notifications are off').scrollIntoViewIfNeeded();
      await captureState('settings');
    },
  },
  {
    name: 'crews-large-text',
    controls: {textSize: '200%'},
    async run(page, captureState) {
      await joinSampleCrew(page);
      await captureState('feed');
      await clickControl(page, 'Leaderboard', 'radio');
      await captureState('leaderboard');
    },
  },
  {
    name: 'crews-spanish',
    locale: 'es-ES',
    async run(page, captureState) {
      await joinSampleCrew(page);
      await setPreviewChoice(page, 'crewServer', 'down');
      await setPreviewChoice(page, 'network', 'offline');
      await setPreviewChoice(page, 'network', 'online');
      await waitForText(page, 'El servidor no responde');
      await captureState('unreachable');
    },
  },
  {
    name: 'crews-share',
    sample: 1,
    route: {name: 'ShareToCrew', params: {matchId: 'sample-match-0'}},
    async run(page, captureState) {
      await waitForText(page, 'No crew to post to yet');
      await captureState('no-crew');
    },
  },
  {
    name: 'crews-no-server',
    route: CREWS_TAB,
    controls: {crewServerUrl: ''},
    async run(page, captureState) {
      await waitForText(page, 'Crews are switched off');
      await captureState('tab');
    },
  },
];
