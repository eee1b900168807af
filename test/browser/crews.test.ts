import {startPostgresCrewServer} from 'test/crewServer';
import {waitUntil} from 'test/crews/crewDevice';
import {createNodeClient} from 'test/crews/nodeClient';
import {createScriptedMember} from 'test/crews/scriptedMember';

import {pickPhoto, sendMessage} from './crews';
import {
  clickControl,
  getPreviewUrl,
  launchBrowser,
  openPreview,
  setPreviewChoice,
  waitForText,
  waitForTextRemoval,
} from './preview';

let browser;
let server;
beforeAll(async () => {
  browser = await launchBrowser();
  server = await startPostgresCrewServer();
});
afterAll(async () => {
  await browser.close();
  await server?.closeServer();
});

async function createCrew(page) {
  await clickControl(page, 'Start a crew');
  await page.getByLabel('Crew name').fill('Riverside Regulars');
  await clickControl(page, 'Create crew');
  await clickControl(page, 'Invite players');
  const link = await page.getByText(/\/join#/).textContent();
  await clickControl(page, 'Close');
  return link;
}

function countText(page, text) {
  return page.getByText(text, {exact: true}).filter({visible: true}).count();
}

async function expectInViewport(page, text) {
  expect(await countText(page, text)).toBe(1);
  const {y} = await page.getByText(text, {exact: true}).boundingBox();
  expect(y).toBeGreaterThan(100);
  expect(y).toBeLessThan(780);
}

test('two members chat, share and go offline against the server on PostgreSQL', async () => {
  const controls = {crewServerUrl: server.url};
  const route = {name: 'Tabs', params: {tab: 'crews'}};
  const maya = await openPreview(browser, {controls, route, sample: 1});
  const link = await createCrew(maya.page);
  const leo = await openPreview(browser, {controls: {...controls, link}});
  await leo.page.getByLabel('Your name in the crew').fill('Leo');
  await clickControl(leo.page, 'Join crew');

  await sendMessage(leo.page, 'Who is in on Sunday?');
  await waitForText(maya.page, 'Who is in on Sunday?');

  await clickControl(maya.page, 'Add to the feed');
  await pickPhoto(maya.page, 'Add a photo');
  await waitForText(maya.page, 'Add a caption');
  await sendMessage(maya.page, 'Court 2');
  const photo = leo.page.getByLabel('Photo from Maya').locator('img');
  await photo.waitFor({state: 'attached'});
  expect(await photo.evaluate(image => image.naturalWidth)).toBe(390);

  await setPreviewChoice(leo.page, 'network', 'offline');
  await sendMessage(leo.page, 'Written offline');
  await waitForText(leo.page, 'Pending');
  await clickControl(maya.page, 'Add to the feed');
  await clickControl(maya.page, 'Share a match');
  await clickControl(maya.page, /against/);
  await maya.page.getByLabel('Caption').fill('Missed while offline');
  await clickControl(maya.page, 'Post');

  await leo.page.goto(
    getPreviewUrl({controls: {...controls, network: 'online'}, route}),
  );
  await clickControl(leo.page, /Riverside Regulars/);
  for (const {page, problems} of [leo, maya]) {
    await waitForText(page, /^Written offline$/);
    await waitForText(page, /^Missed while offline$/);
    await waitForTextRemoval(page, 'Pending');
    expect(await countText(page, 'Written offline')).toBe(1);
    expect(await countText(page, 'Missed while offline')).toBe(1);
    expect(problems).toEqual([]);
  }
}, 180_000);

test('a long feed opens at its newest post and pages back to its first', async () => {
  const leo = await createScriptedMember(createNodeClient(server.url), 'Leo', {
    crewName: 'Long feed',
  });
  for (let number = 1; number <= 130; number++) {
    await leo.sendPost(`Post ${number}`);
  }
  const {page, problems} = await openPreview(browser, {
    controls: {crewServerUrl: server.url, link: leo.link},
  });
  await page.getByLabel('Your name in the crew').fill('Maya');
  await clickControl(page, 'Join crew');
  await waitUntil(() => expectInViewport(page, 'Post 130'));

  await page.mouse.move(195, 400);
  await waitUntil(async () => {
    await page.mouse.wheel(0, -1500);
    await expectInViewport(page, 'Post 1');
  });
  await sendMessage(page, 'Back to the present');

  await waitUntil(() => expectInViewport(page, 'Back to the present'));
  expect(problems).toEqual([]);
}, 180_000);
