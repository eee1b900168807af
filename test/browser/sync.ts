import {readFile} from 'node:fs/promises';
import type {Page} from 'playwright-core';

import {clickControl, runPreviewAction, waitForText} from './preview';

async function captureDownload(
  page: Page,
  startDownload: () => Promise<void>,
): Promise<string> {
  const download = page.waitForEvent('download');
  await startDownload();
  return readFile(await (await download).path(), 'utf8');
}

async function answerFileDialog(
  page: Page,
  text: string,
  openDialog: () => Promise<void>,
): Promise<void> {
  const file = {
    name: 'file.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  };
  await Promise.all([
    page.waitForEvent('filechooser').then(chooser => chooser.setFiles(file)),
    openDialog(),
  ]);
}

/** From Home. Resolves once everything on the device is in the cloud. */
export async function syncFromSettings(page: Page): Promise<void> {
  await clickControl(page, 'Settings');
  await clickControl(page, 'Sync now');
  await waitForText(page, /^Synced$/);
}

/** The files of the profile's fake cloud, as JSON. */
export function exportCloud(page: Page): Promise<string> {
  return captureDownload(page, () => runPreviewAction(page, 'exportCloud'));
}

export async function importCloud(page: Page, text: string): Promise<void> {
  await page.getByRole('heading').first().waitFor();
  await answerFileDialog(page, text, () =>
    runPreviewAction(page, 'importCloud'),
  );
}

/** From the open "Save a backup" sheet. */
export function saveBackup(page: Page): Promise<string> {
  return captureDownload(page, () => clickControl(page, 'Save file'));
}

export function pickBackup(page: Page, text: string): Promise<void> {
  return answerFileDialog(page, text, () =>
    clickControl(page, /^(Import a backup|Importar una copia)/),
  );
}

/** From the tabs. It ends on the new crew's feed. */
export async function createCrew(page: Page, name: string): Promise<void> {
  await clickControl(page, 'Crews', 'tab');
  await clickControl(page, 'Start a crew');
  await page.getByLabel('Crew name').fill(name);
  await page.getByLabel('Your name in the crew').fill('Maya');
  await clickControl(page, 'Create crew');
  await waitForText(page, 'First serve is yours');
}
