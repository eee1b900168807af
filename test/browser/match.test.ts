import {clickRallies} from './liveScore';
import {
  clickControl,
  dragMouse,
  launchBrowser,
  openPreview,
  waitForText,
} from './preview';

let browser;
beforeAll(async () => (browser = await launchBrowser()));
afterAll(() => browser.close());

function readPanelLabels(page) {
  const panels = page.getByRole('button', {name: /^Rally to/});
  return Promise.all(
    [1, 0].map(index => panels.nth(index).getAttribute('aria-label')),
  );
}

async function startMatch(page, ...choices) {
  await clickControl(page, 'New match');
  for (const [name, role] of choices) {
    await clickControl(page, name, role);
  }
  await clickControl(page, 'Start');
}

test('a padel match with a reload in the middle and a pickleball game both reach History', async () => {
  const {page, problems} = await openPreview(browser);
  await startMatch(page, ['One set', 'radio'], ['Short sets', 'switch']);
  await clickRallies(page, 'AAAA BBBB ABA');
  await page.waitForTimeout(300);

  await page.reload();

  expect(await readPanelLabels(page)).toEqual([
    'Rally to Us. Score: 30. Games: 1. Partner serves · left',
    'Rally to Them. Score: 15. Games: 1',
  ]);
  await clickRallies(page, 'AA AAAA AAAA');
  await waitForText(page, 'Match summary');
  await clickControl(page, 'Back');
  await page.reload();
  await startMatch(page, ['Pickleball', 'radio']);
  await clickRallies(page, 'B'.repeat(12));
  await waitForText(page, 'Match summary');
  await clickControl(page, 'Back');
  await clickControl(page, 'History', 'tab');
  await waitForText(page, '2 matches · 1 won');
  await page.getByRole('group', {name: 'Us against Them: 4-1'}).waitFor();
  await page.getByRole('group', {name: 'Us against Them: 0-11'}).waitFor();
  expect(problems).toEqual([]);
}, 120_000);

test('a double click scores once, and a one-second press asks to end without scoring', async () => {
  const {page} = await openPreview(browser);
  await startMatch(page);
  const ourPanel = page.getByRole('button', {name: /^Rally to Us/});

  await ourPanel.dblclick({delay: 40});
  await page.waitForTimeout(500);
  await ourPanel.click({delay: 1000});

  await clickControl(page, 'Keep playing');
  expect(await ourPanel.getAttribute('aria-label')).toMatch(/Score: 15/);
});

test('on a desktop, the dev panel loads sample history into the framed app', async () => {
  const {page} = await openPreview(browser, {
    viewport: {width: 1440, height: 900},
  });
  await clickControl(page, 'Load sample history');
  const greeting = page
    .frameLocator('[title=Phone]')
    .getByRole('heading', {name: /^Ready/});
  expect(await greeting.textContent()).toBe('Ready, Maya?');
});

test('a swipe in History reveals Delete, which removes the match', async () => {
  const {page} = await openPreview(browser, {
    sample: 3,
    route: {name: 'Tabs', params: {tab: 'history'}},
  });
  await waitForText(page, '3 matches');
  await dragMouse(page, {x: 330, y: 230}, {x: 180, y: 230});
  await page.getByText('Delete', {exact: true}).first().click();
  await clickControl(page, 'Delete match');
  await waitForText(page, '2 matches');
  expect(await page.getByRole('group', {name: / against /}).count()).toBe(2);
});
