import type {Page} from 'playwright-core';

import {getPreviewUrl} from './preview';

/** Opens the Wear OS app in the profile of `phonePage`, which links the two. */
export async function openWatchPage(phonePage: Page): Promise<Page> {
  const page = await phonePage.context().newPage();
  await page.setViewportSize({width: 204, height: 204});
  await page.goto(getPreviewUrl({controls: {device: 'watch'}}));
  return page;
}
