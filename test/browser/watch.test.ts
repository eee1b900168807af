import {clickRallies} from './liveScore';
import {
  clickControl,
  launchBrowser,
  openPreview,
  setPreviewChoice,
  waitForText,
} from './preview';
import {openWatchPage} from './watch';

let browser;
beforeAll(async () => (browser = await launchBrowser()));
afterAll(() => browser.close());

test('a match finished on the watch out of range reaches the phone with its heart rate and shots', async () => {
  const {page: phone, problems} = await openPreview(browser, {
    route: {name: 'Settings'},
  });
  const watch = await openWatchPage(phone);
  await clickControl(phone, /^It’s my racket arm/, 'switch');
  await clickControl(phone, 'Back');
  await clickControl(phone, 'New match');
  await clickControl(phone, 'Pickleball', 'radio');
  await clickControl(phone, 'On watch');
  await clickRallies(watch, 'AAA');
  await waitForText(phone, '3-0-2');

  await setPreviewChoice(phone, 'watch', 'out of range');
  await clickRallies(watch, 'BB AA AAAAAAAA');
  await waitForText(watch, 'Saved on watch');
  await clickControl(watch, 'Done');
  await waitForText(watch, '1 match to send');
  await waitForText(phone, 'Watch disconnected – last score shown');
  await waitForText(phone, '3-0-2');
  await setPreviewChoice(phone, 'watch', 'in range');

  await waitForText(phone, 'Match summary');
  await phone.getByRole('group', {name: 'Us against Them: 11-1'}).waitFor();
  await waitForText(phone, /^Average \d+ · peak \d+ bpm$/);
  await waitForText(phone, /^[1-9]\d* shots?$/);
  expect(problems).toEqual([]);
});
