import type {Page} from 'playwright-core';

import {clickControl, waitForText} from './preview';

/** Opens the list sheet of Event Setup and fills it. */
export async function pasteList(page: Page, text: string): Promise<void> {
  await clickControl(page, /^(Paste a list|Pegar lista)$/);
  await page.getByLabel(/^(List from|Lista de)/).fill(text);
}

/** Gives the first pair of a court `points`, in two clicks. */
export async function enterScore(
  page: Page,
  courtNumber: number,
  points: number,
): Promise<void> {
  await page
    .getByRole('button', {name: new RegExp(`^(Court|Pista) ${courtNumber}: `)})
    .first()
    .click();
  await clickControl(page, new RegExp(`^${points} (to|a) `));
}

/** `points` holds the first pair's points on each court. */
export async function enterRound(
  page: Page,
  roundNumber: number,
  points: number[],
): Promise<void> {
  await waitForText(page, new RegExp(`^(Round|Ronda) ${roundNumber} `));
  for (const [courtIndex, courtPoints] of points.entries()) {
    await enterScore(page, courtIndex + 1, courtPoints);
  }
}

/** Adds a player in Event Setup or in Players and courts. */
export async function addPlayer(page: Page, name: string): Promise<void> {
  const field = page.getByLabel('Search or add a name').filter({visible: true});
  await field.fill(name);
  await field.press('Enter');
}

export const GROUP_CHAT_LIST = `🎾 *Thursday Americano* 20:00 🎾

1. Maya ✅
2. Leo
3. Noor (paid)
4. Ben
5. Inés 🙋🏽‍♀️
6. Tom
7. Ruth
8. Sam
9. Omar
10. Carla
11. Dev
12. María de los Ángeles Fernández
13. leo
14. Yuki
15. Pau
16.

Reserves:
1. Zoe`;
