import {screen} from '@testing-library/react-native';

import {launchApp, pressControl, typeText} from 'test/app/launchApp';
import {advanceClock} from 'test/app/liveScore';

const launchAddResult = () => launchApp({initialRoute: {name: 'AddResult'}});

async function typeScore(setName, ownScore, otherScore) {
  await typeText(`${setName}: Us`, ownScore);
  await typeText(`${setName}: Them`, otherScore);
}

test('a saved result opens its summary', async () => {
  await launchAddResult();
  await typeScore('Set 1', '6', '7');
  await typeScore('Set 1 tie-break', '5', '7');
  await typeScore('Set 2', '6', '3');
  await typeScore('Set 3', '6', '4');

  await pressControl('Save result');

  expect(await screen.findByText('Comeback win')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Us against Them: 6-7(5) 6-3 6-4'),
  ).toBeOnTheScreen();
});

test('an impossible score is refused with the reason', async () => {
  await launchAddResult();
  await pressControl('Pickleball', 'radio');
  await typeScore('Game 1', '11', '10');

  await pressControl('Save result');

  expect(
    screen.getByText(
      'A game can’t end 11–10. It stops at 11, or at the first lead of two after that.',
    ),
  ).toBeOnTheScreen();
});

test('a super tie-break typed as a third set names the rule to turn on', async () => {
  await launchAddResult();
  await typeScore('Set 1', '6', '4');
  await typeScore('Set 2', '3', '6');
  await typeScore('Set 3', '10', '8');

  await pressControl('Save result');

  expect(
    screen.getByText(/^10–8 looks like a super tie-break/),
  ).toBeOnTheScreen();
});

test('a failed write is reported and keeps the typed score', async () => {
  const {databaseFiles} = await launchAddResult();
  await pressControl('Pickleball', 'radio');
  await typeScore('Game 1', '11', '7');
  databaseFiles.isDiskFull = true;

  await pressControl('Save result');

  expect(await screen.findByText(/^That wasn’t saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Game 1: Us')).toHaveDisplayValue('11');
});

describe('on 6 January 2027', () => {
  beforeEach(() => {
    advanceClock(new Date(2027, 0, 6, 12).getTime() - Date.now());
  });

  test('the result is stored on the picked day', async () => {
    await launchAddResult();
    await pressControl('Pickleball', 'radio');
    await typeScore('Game 1', '11', '2');
    await pressControl(/Day played/);
    await pressControl('Previous month');
    await pressControl('24 December 2026', 'radio');

    await pressControl('Save result');

    await screen.findByText('You won');
    expect(screen.getByText('Pickleball · 24 Dec 2026')).toBeOnTheScreen();
  });

  test('a future day cannot be picked', async () => {
    await launchAddResult();
    await pressControl(/Day played/);
    expect(
      await screen.findByRole('radio', {name: '7 January 2027'}),
    ).toBeDisabled();
  });
});

test('leaving with a typed score asks first', async () => {
  await launchAddResult();
  await typeScore('Set 1', '6', '4');

  await pressControl('Back');
  expect(await screen.findByText('Discard this result?')).toBeOnTheScreen();
  await pressControl('Discard');

  expect(await screen.findByText('Score your first match')).toBeOnTheScreen();
});
