import type {Page} from 'playwright-core';

import {clickControl, runPreviewAction, waitForText} from './preview';

export async function joinSampleCrew(page: Page): Promise<void> {
  await page.getByRole('tablist').waitFor();
  await runPreviewAction(page, 'sampleCrew');
  await page
    .getByLabel(/^(Your name in the crew|Tu nombre en el grupo)$/)
    .fill('Maya');
  await clickControl(page, /^(Join crew|Unirme al grupo)$/);
  await waitForText(page, /Noor (won|ganó) Thursday Americano/);
}

export async function sendMessage(page: Page, text: string): Promise<void> {
  await page.getByLabel('Message the crew').fill(text);
  await clickControl(page, 'Send');
}

/** Answers the file dialog that the button `name` opens with a picture of the page. */
export async function pickPhoto(page: Page, name: string): Promise<void> {
  const buffer = await page.screenshot();
  const chooser = page.waitForEvent('filechooser');
  await clickControl(page, name);
  await (
    await chooser
  ).setFiles({name: 'photo.png', mimeType: 'image/png', buffer});
}
