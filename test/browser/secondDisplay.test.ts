import type {Browser} from 'playwright-core';

import {openOtherDevice, readDisplayLink} from './displayPairing';
import {clickRallies} from './liveScore';
import {
  clickControl,
  launchBrowser,
  openPreview,
  setPreviewChoice,
  waitForText,
} from './preview';

let browser: Browser;

beforeAll(async () => {
  browser = await launchBrowser();
});

afterAll(() => browser.close());

test('a second page follows the score, and catches up after a lost connection', async () => {
  const {page: display, problems} = await openPreview(browser, {
    route: {name: 'SecondDisplay'},
  });
  const phone = await openOtherDevice(display, {
    controls: {link: await readDisplayLink(display)},
  });
  await clickControl(phone, 'Done');
  await clickControl(phone, 'New match');
  await clickControl(phone, 'Start');
  await clickRallies(phone, 'A');
  await display.getByLabel(/^Us\. Score: 15/).waitFor();

  await setPreviewChoice(phone, 'network', 'offline');
  await clickRallies(phone, 'A');
  await waitForText(display, 'Phone disconnected – last score shown');
  await setPreviewChoice(phone, 'network', 'online');

  await display.getByLabel(/^Us\. Score: 30/).waitFor();
  expect(await display.getByText(/Phone disconnected/).count()).toBe(0);
  expect(problems).toEqual([]);
});
