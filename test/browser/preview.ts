import {execFileSync} from 'node:child_process';
import {chromium, type Browser, type Page} from 'playwright-core';

import type {InitialRoute} from 'scenes';

export const PHONE_VIEWPORT = {width: 390, height: 844};

export type PreviewOptions = {
  /** The number of sample matches to load. */
  sample?: number;
  route?: InitialRoute;
  /** Initial values of the dev panel's choices, by id, and other query parameters. */
  controls?: Record<string, string>;
  viewport?: {width: number; height: number};
  locale?: string;
};

export function launchBrowser(): Promise<Browser> {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    execFileSync('which', ['chromium'], {encoding: 'utf8'}).trim();
  return chromium.launch({executablePath});
}

export function getPreviewUrl({
  sample,
  route,
  controls,
}: PreviewOptions): string {
  const query = new URLSearchParams(controls);
  if (sample !== undefined) {
    query.set('sample', String(sample));
  }
  if (route) {
    query.set('route', JSON.stringify(route));
  }
  return `${process.env.PREVIEW_URL}/?${query}`;
}

/** Opens the app in a new browser profile. `problems` collects its console errors and warnings. */
export async function openPreview(
  browser: Browser,
  options: PreviewOptions = {},
): Promise<{page: Page; problems: string[]}> {
  const page = await (
    await browser.newContext({
      viewport: options.viewport ?? PHONE_VIEWPORT,
      locale: options.locale ?? 'en-GB',
    })
  ).newPage();
  const problems: string[] = [];
  page.on('pageerror', error => problems.push(error.message));
  page.on('console', message => {
    if (['error', 'warning'].includes(message.type())) {
      problems.push(message.text());
    }
  });
  await page.goto(getPreviewUrl(options), {timeout: 120_000});
  return {page, problems};
}

/** Clicks the visible control whose accessible name equals or matches `name`. */
export async function clickControl(
  page: Page,
  name: string | RegExp,
  role: Parameters<Page['getByRole']>[0] = 'button',
): Promise<void> {
  await page.getByRole(role, {name, exact: true}).last().click();
}

export async function waitForText(
  page: Page,
  text: string | RegExp,
): Promise<void> {
  await page.getByText(text).filter({visible: true}).first().waitFor();
}

/** Also covers the scenes behind the visible one, which stay mounted. */
export async function waitForTextRemoval(
  page: Page,
  text: string | RegExp,
): Promise<void> {
  await page.getByText(text).first().waitFor({state: 'detached'});
}

export async function setPreviewChoice(
  page: Page,
  id: string,
  option: string,
): Promise<void> {
  await page.evaluate(
    `previewControls.setChoice(${JSON.stringify(id)}, ${JSON.stringify(
      option,
    )})`,
  );
}

export async function runPreviewAction(page: Page, id: string): Promise<void> {
  await page.evaluate(`previewControls.runAction(${JSON.stringify(id)})`);
}

export async function dragMouse(
  page: Page,
  from: {x: number; y: number},
  to: {x: number; y: number},
): Promise<void> {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, {steps: 10});
  await page.mouse.up();
}
