import {countPixels, downloadFile, readPngSize} from './images';
import {launchBrowser, openPreview} from './preview';

const LIME = [192, 224, 72];
const MEDAL_AREA = [340, 290, 400, 460];
const ANIMATION_DURATION_MS = 1200;

let browser;
beforeAll(async () => (browser = await launchBrowser()));
afterAll(() => browser.close());

test('a saved badge is 1080 by 1350 and shows its artwork', async () => {
  const {page} = await openPreview(browser, {
    sample: 6,
    route: {name: 'Badge', params: {badgeKey: 'firstWin'}},
  });
  await page.getByRole('heading', {name: 'First win'}).waitFor();
  await page.waitForTimeout(ANIMATION_DURATION_MS);

  const png = await downloadFile(page, 'Save');

  expect(readPngSize(png)).toEqual({width: 1080, height: 1350});
  expect(await countPixels(page, png, MEDAL_AREA, LIME)).toBeGreaterThan(5000);
});
