import {source as axeSource, type AxeResults} from 'axe-core';
import path from 'node:path';
import type {Page} from 'playwright-core';

export const OUTPUT_DIRECTORY = '.output/screenshots';

const ANIMATION_TIMEOUT_MS = 500;

const VIEWPORTS = [
  {width: 320, height: 568, top: 20, bottom: 0},
  {width: 1024, height: 768, top: 24, bottom: 20},
  {width: 390, height: 844, top: 47, bottom: 34},
];

const AXE_OPTIONS = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
  rules: {
    // Experimental, and off in axe's defaults; selecting by tag would turn it on.
    'label-content-name-mismatch': {enabled: false},
    // It concerns desktop keyboards; on a phone, a screen reader scrolls by gesture.
    'scrollable-region-focusable': {enabled: false},
  },
};

type Viewport = {width: number; height: number; top?: number; bottom?: number};

export type CaptureOptions = {isLandscape?: boolean; viewports?: Viewport[]};

async function resizePage(page: Page, viewport: Viewport): Promise<void> {
  const {width, height, top = 0, bottom = 0} = viewport;
  await page.setViewportSize({width, height});
  // react-native-safe-area-context reads the insets from the padding of its probe element.
  await page.evaluate(`
    for (const probe of document.querySelectorAll('body > div[style*="transition-property"]')) {
      probe.style.paddingTop = '${top}px';
      probe.style.paddingBottom = '${bottom}px';
    }`);
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
}

async function listAccessibilityViolations(page: Page): Promise<string[]> {
  await page.evaluate(`if (!window.axe) {${axeSource}}`);
  const {violations} = await page.evaluate<AxeResults>(
    `axe.run(${JSON.stringify(AXE_OPTIONS)})`,
  );
  return violations.flatMap(({id, nodes}) =>
    nodes.map(
      ({html}) =>
        `axe ${id}: ${html
          .replace(/ (class|style)="[^"]*"/g, '')
          .slice(0, 200)}`,
    ),
  );
}

function rotatePhone({width, height}: Viewport): Viewport {
  return {width: Math.max(width, height), height: Math.min(width, height)};
}

/** Saves the current state at every size, and returns its accessibility violations at the last one. */
export async function captureState(
  page: Page,
  stateName: string,
  {isLandscape = false, viewports = VIEWPORTS}: CaptureOptions,
): Promise<string[]> {
  // Chromium throttles a page behind another, such as the watch's.
  await page.bringToFront();
  for (const viewport of isLandscape ? viewports.map(rotatePhone) : viewports) {
    await resizePage(page, viewport);
    const fileName = `${stateName}.${viewport.width}x${viewport.height}.png`;
    await page.screenshot({path: path.join(OUTPUT_DIRECTORY, fileName)});
  }
  return listAccessibilityViolations(page);
}
