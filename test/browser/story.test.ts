import {countPixels, downloadFile, pickDrawnPhoto, readPngSize} from './images';
import {
  clickControl,
  dragMouse,
  launchBrowser,
  openPreview,
  waitForText,
} from './preview';

const LIME = [192, 224, 72];
const PHOTO_BLUE = [30, 100, 200];
const WATERMARK_AREA = [340, 1780, 400, 100];

let browser;
beforeAll(async () => (browser = await launchBrowser()));
afterAll(() => browser.close());

async function openStory(options = {}) {
  const {page} = await openPreview(browser, {
    sample: 1,
    route: {name: 'Story', params: {matchId: 'sample-match-0'}},
    ...options,
  });
  await waitForText(page, 'Points won');
  return page;
}

test.each([
  {width: 320, height: 568},
  {width: 1024, height: 768},
])(
  'a free story from a $width by $height screen is 1080 by 1920 with the watermark',
  async viewport => {
    const page = await openStory({viewport});
    const png = await downloadFile(page, 'Save');
    expect(readPngSize(png)).toEqual({width: 1080, height: 1920});
    expect(await countPixels(page, png, WATERMARK_AREA, LIME)).toBeGreaterThan(
      500,
    );
  },
);

test('a Pro story has no watermark', async () => {
  const page = await openStory({controls: {tier: 'pro'}});
  const png = await downloadFile(page, 'Share');
  expect(await countPixels(page, png, WATERMARK_AREA, LIME)).toBe(0);
});

test('the export shows the photo where it was dragged', async () => {
  const page = await openStory();
  await pickDrawnPhoto(page, 'Photo');
  await page.locator('img').waitFor({state: 'attached'});
  await dragMouse(page, {x: 60, y: 250}, {x: 340, y: 250});
  const png = await downloadFile(page, 'Save');
  expect(await countPixels(page, png, [900, 600, 10, 10], PHOTO_BLUE)).toBe(
    100,
  );
});

test('the export shows a sticker where it was dragged', async () => {
  const page = await openStory({controls: {tier: 'pro'}});
  await clickControl(page, 'Stickers');
  await clickControl(page, 'Top smash', 'switch');
  await clickControl(page, 'Done');
  const box = await page.getByText('Top smash').boundingBox();
  await dragMouse(page, {x: box.x + 10, y: box.y}, {x: box.x + 190, y: box.y});
  const png = await downloadFile(page, 'Save');
  expect(await countPixels(page, png, [0, 150, 480, 250], LIME)).toBe(0);
  expect(
    await countPixels(page, png, [600, 150, 480, 250], LIME),
  ).toBeGreaterThan(10_000);
});
