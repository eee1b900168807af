/**
 * Usage: npm run screenshots [-- <scenario name prefix>...]
 * Fails on a console error or warning, and on an accessibility violation.
 */
import {Semaphore} from 'async-mutex';
import {readdirSync} from 'node:fs';
import {availableParallelism} from 'node:os';
import path from 'node:path';
import type {Browser} from 'playwright-core';

import {launchBrowser, openPreview} from 'test/browser/preview';
import {startPreviewProcess} from 'test/browser/previewProcess';

import {captureState, OUTPUT_DIRECTORY} from './captureState';
import type {Scenario} from './scenario';

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');

function listScenarios(namePrefixes: string[]): Scenario[] {
  return readdirSync(SCENARIO_DIRECTORY)
    .flatMap(
      (fileName): Scenario[] =>
        require(path.join(SCENARIO_DIRECTORY, fileName)).scenarios,
    )
    .filter(
      ({name}) =>
        namePrefixes.length === 0 ||
        namePrefixes.some(prefix => name.startsWith(prefix)),
    );
}

/** Resolves with the problems found. */
async function runScenario(
  browser: Browser,
  scenario: Scenario,
): Promise<string[]> {
  const {page, problems} = await openPreview(browser, scenario);
  try {
    await scenario.run(page, async stateName => {
      const fullName = `${scenario.name}-${stateName}`;
      const violations = await captureState(page, fullName, scenario);
      problems.push(...violations.map(text => `${stateName}: ${text}`));
    });
  } catch (error) {
    problems.push(String(error));
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${scenario.name}-FAILED.png`),
    });
  }
  await page.context().close();
  return [...new Set(problems)].map(text => `${scenario.name}: ${text}`);
}

async function captureScenarios(): Promise<void> {
  const scenarios = listScenarios(process.argv.slice(2));
  const preview = await startPreviewProcess();
  process.env.PREVIEW_URL = preview.url;
  const browser = await launchBrowser();
  const workers = new Semaphore(
    Number(process.env.SCREENSHOT_WORKERS ?? availableParallelism()),
  );
  try {
    const results = await Promise.all(
      scenarios.map(scenario =>
        workers.runExclusive(() => runScenario(browser, scenario)),
      ),
    );
    const problems = results.flat();
    problems.forEach(problem => console.error(problem));
    console.log(
      `${scenarios.length} scenarios in ${OUTPUT_DIRECTORY}, ${problems.length} problems`,
    );
    process.exitCode = problems.length > 0 ? 1 : 0;
  } finally {
    await browser.close();
    await preview.stopProcess();
  }
}

captureScenarios();
