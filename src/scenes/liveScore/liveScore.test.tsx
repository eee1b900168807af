import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {flushUpdates, launchApp, pressControl} from 'test/app/launchApp';
import {
  getTeamPanel,
  launchWithMatches,
  readPoints,
  tapRallies,
} from 'test/app/liveScore';
import {buildMatch, expandLoveGames} from 'test/builders/matches';

function launchMatch(winners = '') {
  return launchWithMatches([
    buildMatch({winners, startedAt: Date.now() - 7_200_000}),
  ]);
}

async function restartApp(services) {
  screen.unmount();
  await launchApp({services});
}

async function holdToEnd() {
  fireEvent(getTeamPanel('A'), 'longPress');
  await screen.findByText('End this match?');
}

describe('taps', () => {
  test('two on one half 150 ms apart count once', async () => {
    await launchMatch();
    const firstTapMs = Date.now();
    for (const timestampMs of [firstTapMs, firstTapMs + 150]) {
      jest.spyOn(Date, 'now').mockReturnValue(timestampMs);
      fireEvent.press(getTeamPanel('A'));
      await flushUpdates();
    }
    expect(readPoints()).toBe('15-0');
  });

  test('fast ones are stored in order', async () => {
    const services = await launchMatch();
    for (const team of ['A', 'B', 'A']) {
      fireEvent.press(getTeamPanel(team));
    }
    await flushUpdates();
    await restartApp(services);
    await pressControl('Undo');
    expect(readPoints()).toBe('15-15');
  });

  test('a TalkBack activation, which reports the position 0, 0, scores', async () => {
    await launchMatch();
    const panel = getTeamPanel('A');
    fireEvent(panel, 'layout', {
      nativeEvent: {layout: {width: 374, height: 320}},
    });
    fireEvent(panel, 'buttonPressIn', {nativeEvent: {x: 0, y: 0}});
    fireEvent(panel, 'buttonPress', {nativeEvent: {x: 0, y: 0}});
    await flushUpdates();
    expect(readPoints()).toBe('15-0');
  });

  test('a long press asks to end the match and scores nothing', async () => {
    await launchMatch();
    await holdToEnd();
    await pressControl('Keep playing');
    expect(readPoints()).toBe('0-0');
  });
});

describe('at 4-3, 30-15', () => {
  const WINNERS = `${expandLoveGames('ABABABA')} AA`;

  async function expectSameMatch() {
    expect(readPoints()).toBe('30-15');
    expect(getTeamPanel('B')).toHaveTextContent(
      /^Inés & Tom315Tom serves · left$/,
    );
    await pressControl('Undo');
    expect(readPoints()).toBe('30-0');
  }

  test('a restart keeps the score, the server and the undo history', async () => {
    const services = await launchMatch(WINNERS);
    await tapRallies('B');
    await restartApp(services);
    await expectSameMatch();
  });

  test('leaving and resuming keeps them too', async () => {
    await launchMatch(WINNERS);
    await tapRallies('B');
    await pressControl('Match options');
    await pressControl(/^Back to Home/);
    await pressControl('Resume match');
    await expectSameMatch();
  });
});

describe('a full disk', () => {
  test('is shown, and the rallies are stored by the automatic retry', async () => {
    const services = await launchMatch();
    services.databaseFiles.isDiskFull = true;
    await tapRallies('AA');
    expect(screen.getByText(/The score isn’t saved yet/)).toBeOnTheScreen();

    services.databaseFiles.isDiskFull = false;
    await waitFor(() =>
      expect(screen.queryByText(/isn’t saved yet/)).toBeNull(),
    );

    await restartApp(services);
    expect(readPoints()).toBe('30-0');
  });

  test('is announced to a screen reader', async () => {
    const services = await launchMatch();
    services.databaseFiles.isDiskFull = true;
    await tapRallies('A');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/^The score isn’t saved yet/),
    );
  });

  test('keeps a finished match on the scene until it is stored', async () => {
    const services = await launchMatch(
      `${expandLoveGames('A'.repeat(11))} AAA`,
    );
    services.databaseFiles.isDiskFull = true;
    await tapRallies('A');
    services.databaseFiles.isDiskFull = false;
    await pressControl('Try again');
    expect(await screen.findByText('Match summary')).toBeOnTheScreen();
  });
});

describe('feedback', () => {
  test('a point, a game, a set and an undo have distinct haptics', async () => {
    const {haptics} = await launchMatch(`${expandLoveGames('AAAA')} AAA`);
    await tapRallies('A AAAA');
    await pressControl('Undo');
    expect(haptics.playedPatterns).toEqual([
      'game',
      'point',
      'point',
      'point',
      'set',
      'undo',
    ]);
  });

  test('the score is announced to a screen reader after each rally', async () => {
    await launchMatch();
    await tapRallies('AB');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      '15 all',
    );
  });

  test('a screen reader finds the games of each set on a half', async () => {
    await launchMatch(expandLoveGames('BBBB AAAAAA A'));
    expect(getTeamPanel('A')).toHaveAccessibleName(/Games: 6, 1/);
  });

  test('the score is spoken only once the user turns that on', async () => {
    const {speech} = await launchMatch();
    await tapRallies('A');
    await pressControl('Turn on the spoken score');
    await tapRallies('A');
    expect(speech.spokenTexts).toEqual(['30, love']);
  });

  test('the screen stays on only while the scene is shown', async () => {
    const {screenWakeLock} = await launchMatch();
    expect(screenWakeLock.isHeld()).toBe(true);
    await pressControl('Match options');
    await pressControl(/^Back to Home/);
    expect(screenWakeLock.isHeld()).toBe(false);
  });

  test('the clock counts from the start of the match', async () => {
    await launchMatch();
    expect(
      screen.getByText(/^Set 1 · Golden point · 2:00:\d\d$/),
    ).toBeOnTheScreen();
  });
});

describe('a correction', () => {
  async function openCorrection() {
    await launchMatch();
    await pressControl('Match options');
    await pressControl('Correct the score or server');
  }

  test('of the score applies and can be undone', async () => {
    await openCorrection();
    await pressControl('Increase: Inés & Tom, Points');
    await pressControl('Apply');
    expect(readPoints()).toBe('0-15');
    await pressControl('Undo');
    expect(readPoints()).toBe('0-0');
  });

  test('announces each step to a screen reader', async () => {
    await openCorrection();
    await pressControl('Increase: Inés & Tom, Points');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      '15',
    );
  });

  test('to a score that ends the game is refused with the reason', async () => {
    await openCorrection();
    for (let count = 0; count < 4; count++) {
      await pressControl('Increase: Maya & Leo, Points');
    }
    expect(
      screen.getByText(/Play can’t continue from that score/),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Apply'})).toBeDisabled();
  });

  test('of the server applies', async () => {
    await openCorrection();
    await pressControl('Server', 'radio');
    await pressControl('Leo', 'radio');
    await pressControl('Apply');
    expect(screen.getByText('Leo serves · right')).toBeOnTheScreen();
  });
});

describe('ending early', () => {
  test('at 6-4, 3-2 saves the match as unfinished', async () => {
    await launchMatch(expandLoveGames('BBBB AAAAAA ABABA'));
    await holdToEnd();
    await pressControl('Save as unfinished');
    await screen.findByText('Match summary');
    await pressControl('Back');
    expect(await screen.findByText('Unfinished')).toBeOnTheScreen();
    expect(screen.getByLabelText(/: 6-4 3-2$/)).toBeOnTheScreen();
  });

  test('by discarding leaves no match', async () => {
    await launchMatch('AB');
    await holdToEnd();
    await pressControl('Discard match');
    expect(await screen.findByText('Score your first match')).toBeOnTheScreen();
  });
});
