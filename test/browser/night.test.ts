import {
  addPlayer,
  enterRound,
  enterScore,
  GROUP_CHAT_LIST,
  pasteList,
} from './events';
import {downloadFile, readPngSize} from './images';
import {clickRallies} from './liveScore';
import {clickControl, launchBrowser, openPreview, waitForText} from './preview';

let browser;
beforeAll(async () => (browser = await launchBrowser()));
afterAll(() => browser.close());

function readLabels(page, role, name) {
  return page
    .getByRole(role, {name})
    .evaluateAll(elements =>
      elements.map(element => element.getAttribute('aria-label')),
    );
}

async function readCourts(page) {
  return (await readLabels(page, 'button', /^Court \d, /)).join();
}

async function sumStandingPoints(page) {
  const rows = await readLabels(page, 'listitem', /^Rank /);
  return rows.reduce(
    (sum, row) => sum + Number(/(\d+) points/.exec(row)[1]),
    0,
  );
}

async function changeRoster(page, change) {
  await clickControl(page, 'Players and courts');
  await change();
  await clickControl(page, 'Not yet: pair it again');
  await clickControl(page, 'Back');
}

test('a 14-player night runs from a pasted list to a shared podium', async () => {
  const {page, problems} = await openPreview(browser, {
    controls: {tier: 'pro'},
  });
  await clickControl(page, 'New night');
  await pasteList(page, GROUP_CHAT_LIST);
  await clickControl(page, 'Add 14 players');
  await waitForText(page, 'Everyone plays 6 games');
  await clickControl(page, 'Generate rounds');

  // The score of court 1 is mistyped: 1 for 21.
  await enterRound(page, 1, [1, 12, 14]);
  const firstRoundCourts = await readCourts(page);
  await clickControl(page, 'Next round');

  await enterRound(page, 2, [15, 10]);
  await clickControl(page, /^Court 3, /);
  await clickRallies(page, 'ABA');
  await clickControl(page, 'Undo');
  await clickControl(page, 'Back');
  await waitForText(page, '22 points left');
  await enterScore(page, 3, 13);
  await clickControl(page, 'Next round');

  await changeRoster(page, () => addPlayer(page, 'Zoe'));
  await enterRound(page, 3, [16, 7, 12]);
  expect(await readCourts(page)).toContain('Zoe');
  await clickControl(page, 'Next round');

  await changeRoster(page, () => clickControl(page, 'Remove Tom'));
  await enterRound(page, 4, [9, 18, 11]);
  expect(await readCourts(page)).not.toContain('Tom');

  for (let count = 0; count < 3; count++) {
    await clickControl(page, 'Show the previous round');
  }
  expect(await readCourts(page)).toBe(firstRoundCourts);
  await enterScore(page, 1, 21);
  await page.getByRole('button', {name: /^Court 1: .* now 3$/}).waitFor();
  await clickControl(page, 'Back to round 4');
  await clickControl(page, 'Next round');
  await enterRound(page, 5, [14, 14, 6]);
  await clickControl(page, 'Back');
  await waitForText(page, 'Round 5 of 7 · 14 players');

  await page.reload();
  await clickControl(page, /^Resume /);
  for (const roundNumber of [6, 7]) {
    await clickControl(page, 'Next round');
    await enterRound(page, roundNumber, [17, 12, 8]);
  }
  // 21 games of 24 points, each counted for two players.
  expect(await sumStandingPoints(page)).toBe(1008);

  await clickControl(page, 'Finish the night');
  await clickControl(page, 'Rank by points a game');
  await waitForText(page, '15 players · 7 rounds');
  expect(readPngSize(await downloadFile(page, 'Share'))).toEqual({
    width: 1080,
    height: 1920,
  });
  expect(problems).toEqual([]);
}, 180_000);
