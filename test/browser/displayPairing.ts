import type {Page} from 'playwright-core';

import {formatDisplayLink} from 'features/display';

import {getPreviewUrl, type PreviewOptions} from './preview';

/** Opens a second page of the same profile, which is on the same simulated network. */
export async function openOtherDevice(
  page: Page,
  options: PreviewOptions,
): Promise<Page> {
  const otherPage = await page.context().newPage();
  await otherPage.goto(getPreviewUrl(options));
  return otherPage;
}

/** The link in the QR code that `displayPage` shows. */
export async function readDisplayLink(displayPage: Page): Promise<string> {
  return formatDisplayLink(
    await displayPage.getByText(/^(\w{4}-){3}\w{4}$/).innerText(),
  );
}
