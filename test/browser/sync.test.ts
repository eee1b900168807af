import {sendMessage} from './crews';
import {
  clickControl,
  launchBrowser,
  openPreview,
  waitForText,
  waitForTextRemoval,
} from './preview';
import {
  createCrew,
  exportCloud,
  importCloud,
  pickBackup,
  saveBackup,
  syncFromSettings,
} from './sync';

let browser;
beforeAll(async () => (browser = await launchBrowser()));
afterAll(() => browser.close());

/** Signs an empty profile in to the cloud of `oldPage`. */
async function openNewPhone(oldPage) {
  const {page, problems} = await openPreview(browser, {
    controls: {cloud: 'signedOut', cloudProvider: 'googleDrive'},
    route: {name: 'Backup'},
  });
  await importCloud(page, await exportCloud(oldPage));
  await clickControl(page, 'Sign in with Google');
  await waitForText(page, /^Synced$/);
  await clickControl(page, 'Back');
  return {page, problems};
}

async function readTab(page, tabName, expectedText) {
  await clickControl(page, tabName, 'tab');
  await waitForText(page, expectedText);
}

test('an empty profile gets its matches, players and nights back from the cloud', async () => {
  const {page: oldPage} = await openPreview(browser, {sample: 12});
  await syncFromSettings(oldPage);

  const {page, problems} = await openNewPhone(oldPage);
  await waitForText(page, 'Last match');
  await readTab(page, 'People', 'Inés');
  await readTab(page, 'History', /12 matches/);
  await clickControl(page, 'Nights', 'radio');
  await waitForText(page, /Americano/);
  expect(problems).toEqual([]);
});

test('a crew’s only owner changes phone and keeps membership, authorship and ownership', async () => {
  const {page: oldPage} = await openPreview(browser);
  await createCrew(oldPage, 'Riverside Regulars');
  await sendMessage(oldPage, 'Rematch on Thursday');
  await waitForText(oldPage, /^Rematch on Thursday$/);
  await waitForTextRemoval(oldPage, 'Pending');
  await clickControl(oldPage, 'Back');
  await clickControl(oldPage, 'Home', 'tab');
  await syncFromSettings(oldPage);

  const {page, problems} = await openNewPhone(oldPage);
  await clickControl(page, /^Crews/, 'tab');
  await clickControl(page, /Riverside Regulars/);
  await clickControl(page, /^Options for/);
  await waitForText(page, 'Delete');
  expect(await page.getByRole('button', {name: /^Block/}).count()).toBe(0);
  await clickControl(page, 'Close');
  await clickControl(page, 'Members', 'radio');
  await waitForText(page, 'Delete crew');
  expect(problems).toEqual([]);
});

test('a backup file moves the history to another profile', async () => {
  const route = {name: 'Backup'};
  const {page: oldPage} = await openPreview(browser, {sample: 12, route});
  await clickControl(oldPage, /^Save a backup/);
  const backupText = await saveBackup(oldPage);

  const {page, problems} = await openPreview(browser, {route});
  await pickBackup(page, backupText);
  await clickControl(page, 'Import');
  await waitForText(page, '12 matches, ready for a spreadsheet');
  expect(problems).toEqual([]);
});
