import type {Page} from 'playwright-core';

/** Longer than the interval within which a second tap counts as a double tap. */
const TIME_BETWEEN_TAPS_MS = 450;

/** Clicks the half of each winner in `winners`, such as 'AAB'. */
export async function clickRallies(page: Page, winners: string): Promise<void> {
  const panels = page.getByRole('button', {name: /^(Rally to|Punto para)/});
  let previousWinner = winners[0];
  for (const winner of winners.replace(/ /g, '')) {
    if (winner === previousWinner) {
      await page.waitForTimeout(TIME_BETWEEN_TAPS_MS);
    }
    await panels.nth(winner === 'A' ? 1 : 0).click();
    previousWinner = winner;
  }
}
