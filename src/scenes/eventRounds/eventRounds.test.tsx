import {screen} from '@testing-library/react-native';

import {finishEvent} from 'features/events';
import {
  addPlayer,
  enterScore,
  launchWithEvents,
  readStandings,
} from 'test/app/events';
import {pressControl} from 'test/app/launchApp';
import {buildEvent, playRounds, scoreRound} from 'test/builders/events';

const readCourtLabel = () =>
  screen.getByLabelText(/^Court 1, /).props.accessibilityLabel;

test('two taps enter a final score and update the standings', async () => {
  await launchWithEvents([buildEvent()]);
  await enterScore(1, 15);
  expect(readStandings().map(row => row.replace(/P\d, /, ''))).toEqual([
    'Rank 1: 15 points, played 1, won 1',
    'Rank 1: 15 points, played 1, won 1',
    'Rank 3: 9 points, played 1, won 0',
    'Rank 3: 9 points, played 1, won 0',
  ]);
});

test('a round is shared as text', async () => {
  const {sharing} = await launchWithEvents([
    scoreRound(buildEvent({playerCount: 5})),
  ]);
  await pressControl('Share this round as text');
  expect(sharing.sharedTexts[0].replace(/P\d/g, 'P')).toBe(
    'Thursday Americano · Round 1 of 3\nCourt 1: P & P vs P & P · 15-9\nResting: P',
  );
});

test.each([
  ['Not yet: pair it again', false],
  ['Yes: keep its pairs', true],
])('a Mexicano correction answered with "%s"', async (answer, arePairsKept) => {
  await launchWithEvents([
    playRounds(buildEvent({type: 'mexicano', playerCount: 8}), 1),
  ]);
  const previousLabel = readCourtLabel();
  await pressControl('Show the previous round');
  await enterScore(1, 2);
  await pressControl(answer);
  await pressControl('Back to round 2');
  expect(readStandings()[0]).toMatch(/22 points/);
  expect(readCourtLabel() === previousLabel).toBe(arePairsKept);
});

describe('finishing with unequal game counts', () => {
  beforeEach(async () => {
    await launchWithEvents([
      playRounds(buildEvent({playerCount: 6, roundCount: 2}), 2),
    ]);
    await pressControl('Finish the night');
  });

  test('can add the rounds that even them out', async () => {
    await pressControl('Even it out with 1 more round');
    expect(screen.getByText('Round 2 of 3')).toBeOnTheScreen();
  });

  test('can rank per game', async () => {
    await pressControl('Rank by points a game');
    expect(
      await screen.findByLabelText(/^Rank 1: .*, 15 a game$/),
    ).toBeOnTheScreen();
  });

  test('can keep the totals', async () => {
    await pressControl('Keep total points');
    expect(await screen.findByLabelText(/^Rank 1: .* pts$/)).toBeOnTheScreen();
  });
});

test('a fifth player is added after a purchase', async () => {
  await launchWithEvents([scoreRound(buildEvent())]);
  await pressControl('Players and courts');
  await addPlayer('Zoe');
  await pressControl('Start free week');
  expect(await screen.findByLabelText('Pause Zoe')).toBeOnTheScreen();
});

test('a larger night stays editable without Pro', async () => {
  await launchWithEvents([scoreRound(buildEvent({playerCount: 6}))]);
  await pressControl('Players and courts');
  await addPlayer('Zoe');
  expect(await screen.findByLabelText('Pause Zoe')).toBeOnTheScreen();
});

test('a round that was kept by mistake is paired again from the menu', async () => {
  await launchWithEvents([buildEvent({playerCount: 5})]);
  await pressControl('Players and courts');
  await pressControl('Remove P1');
  await pressControl('Yes: keep its pairs');
  await pressControl('Back');
  await pressControl('Night options');
  await pressControl(/^Pair round 1 again/);
  expect(screen.queryByText(/P1/)).toBeNull();
});

test('the fourth player cannot be removed', async () => {
  await launchWithEvents([buildEvent()]);
  await pressControl('Players and courts');
  await pressControl('Remove P1');
  expect(screen.getByText(/^A night needs 4 players/)).toBeOnTheScreen();
});

test('a finished night is reopened from its Podium', async () => {
  await launchWithEvents(
    [finishEvent(playRounds(buildEvent(), 1), 'total', 0)],
    {
      name: 'Podium',
      params: {eventId: 'event-1'},
    },
  );
  await pressControl('Rounds and scores');
  await pressControl('Night options');
  await pressControl(/^Keep playing/);
  await pressControl('Back');
  expect(
    await screen.findByLabelText('Resume Thursday Americano'),
  ).toBeOnTheScreen();
});
