import axe from 'axe-core';

import {formatInviteLink, parseInviteLink} from 'features/crewProtocol';
import {launchBrowser, PHONE_VIEWPORT} from 'test/browser/preview';
import {startMemoryCrewServer} from 'test/crewServer';

import {createId, createSecret} from './support/client';
import {setUpServer} from './support/contract';

const invite = {
  crewId: createId(),
  crewKey: createSecret(),
  inviteToken: createSecret(),
};
const server = setUpServer(startMemoryCrewServer, {
  appListing: {appStoreUrl: 'https://store.example/rallycall'},
});
const getLink = () => formatInviteLink(server.url, invite);

let browser;
beforeAll(async () => {
  browser = await launchBrowser();
});
afterAll(() => browser?.close());

async function openPage(url, options = {}) {
  const page = await browser.newPage({
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    ...options,
  });
  const requestUrls = [];
  page.on('request', request => requestUrls.push(request.url()));
  const response = await page.goto(url);
  return {page, response, requestUrls};
}

test('the button opens the app with the same invite', async () => {
  const {page} = await openPage(getLink());
  const href = await page
    .getByRole('link', {name: 'Open in Rallycall'})
    .getAttribute('href');
  expect(parseInviteLink(href)).toEqual({
    status: 'valid',
    serverUrl: null,
    invite,
  });
});

test('the page loads only its own files, and its policy forbids connections', async () => {
  const {response, requestUrls} = await openPage(getLink());
  expect(new Set(requestUrls.map(url => new URL(url).origin))).toEqual(
    new Set([server.url]),
  );
  const policy = response.headers()['content-security-policy'];
  expect(policy).toContain("default-src 'none'");
  expect(policy).not.toMatch(/connect-src|unsafe|https?:/);
});

test('the link can be copied', async () => {
  const {page} = await openPage(getLink(), {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await page.getByRole('button', {name: 'Copy invite link'}).click();
  await page.getByText('Copied.').waitFor();
  expect(await page.evaluate('navigator.clipboard.readText()')).toBe(getLink());
});

test('a truncated link is explained, and offers only the store', async () => {
  const {page} = await openPage(getLink().slice(0, -20));
  expect(await page.getByRole('heading', {level: 1}).innerText()).toBe(
    'This link is incomplete',
  );
  expect(await page.getByRole('link').allInnerTexts()).toEqual(['App Store']);
});

test.each([
  ['es-MX', 'Tu grupo te espera'],
  ['fr-FR', 'Your crew is waiting'],
])(
  'the locale %s gets "%s", without accessibility violations',
  async (locale, expectedHeading) => {
    const {page} = await openPage(getLink(), {locale});
    expect(await page.getByRole('heading', {level: 1}).innerText()).toBe(
      expectedHeading,
    );
    await page.evaluate(axe.source);
    expect(
      (await page.evaluate('axe.run({preload: false})')).violations,
    ).toEqual([]);
  },
);
