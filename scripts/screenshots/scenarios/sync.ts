import type {Page} from 'playwright-core';

import {
  clickControl,
  setPreviewChoice,
  waitForText,
} from 'test/browser/preview';
import {
  createCrew,
  exportCloud,
  importCloud,
  pickBackup,
  saveBackup,
} from 'test/browser/sync';

import type {Scenario} from '../scenario';

const BACKUP = {name: 'Backup'} as const;

async function eraseDevice(page: Page): Promise<void> {
  await clickControl(page, 'Continue');
  await clickControl(page, 'Delete everything');
  await waitForText(page, 'Score your first match');
}

async function openBackupScene(page: Page): Promise<void> {
  await clickControl(page, 'Settings');
  await clickControl(page, 'Backup, export and delete');
}

export const scenarios: Scenario[] = [
  {
    name: 'sync-backup',
    sample: 24,
    route: BACKUP,
    async run(page, captureState) {
      await waitForText(page, /^Synced$/);
      await captureState('synced');
      await clickControl(page, /^Save a backup/);
      await captureState('save');
      await clickControl(page, 'Include health values', 'switch');
      const backupText = await saveBackup(page);
      await clickControl(page, /^Delete all my data/);
      await captureState('erase');
      await eraseDevice(page);
      await openBackupScene(page);
      await pickBackup(page, backupText.slice(0, 5000));
      await waitForText(page, /cut short/);
      await captureState('import-refused');
      await clickControl(page, 'Close');
      await pickBackup(page, backupText);
      await waitForText(page, 'Add from this backup?');
      await captureState('import-preview');
    },
  },
  {
    name: 'sync-cloud',
    sample: 6,
    route: BACKUP,
    async run(page, captureState) {
      await waitForText(page, /^Synced$/);
      const cloudText = await exportCloud(page);
      await setPreviewChoice(page, 'network', 'offline');
      await waitForText(page, 'Sync paused');
      await captureState('offline');
      await setPreviewChoice(page, 'cloudAccount', 'second');
      await setPreviewChoice(page, 'network', 'online');
      await clickControl(page, 'Choose what to do');
      await captureState('other-account');
      await clickControl(page, 'Cancel');
      await clickControl(page, /^Delete all my data/);
      await eraseDevice(page);
      await importCloud(page, cloudText);
      await setPreviewChoice(page, 'cloud', 'stalled');
      await openBackupScene(page);
      await clickControl(page, 'Turn on sync');
      await waitForText(page, 'Restoring…');
      await captureState('restoring');
    },
  },
  {
    name: 'sync-owner',
    controls: {cloud: 'signedOut', cloudProvider: 'googleDrive'},
    async run(page, captureState) {
      await createCrew(page, 'Riverside Regulars');
      await clickControl(page, 'Back');
      await clickControl(page, 'Home', 'tab');
      await clickControl(page, 'Settings');
      await page
        .getByText('Backup, export and delete')
        .scrollIntoViewIfNeeded();
      await captureState('settings-signed-out');
    },
  },
  {
    name: 'sync-large-text',
    route: BACKUP,
    controls: {cloud: 'full', textSize: '200%'},
    async run(page, captureState) {
      await waitForText(page, /is full/);
      await captureState('full');
    },
  },
  {
    name: 'sync-spanish',
    route: BACKUP,
    locale: 'es-ES',
    controls: {cloud: 'signedOut'},
    async run(page, captureState) {
      await waitForText(page, 'Sin sincronizar');
      await captureState('signed-out');
      await clickControl(page, /^Borrar todos mis datos/);
      await clickControl(page, 'También la nube', 'radio');
      await clickControl(page, 'Continuar');
      await captureState('erase-confirm');
    },
  },
];
