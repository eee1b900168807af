import {act, screen} from '@testing-library/react-native';

import {undoLastAction} from 'features/matches';
import {encodeMessage} from 'features/watch';
import {flushUpdates, launchApp, pressControl} from 'test/app/launchApp';
import {buildMatch, buildPickleballSetup} from 'test/builders/matches';

test('a match point undone on the watch returns from the summary to Live Score', async () => {
  const {watchLink} = await launchApp();
  const finishedMatch = buildMatch({
    setup: buildPickleballSetup(),
    source: 'watch',
    winners: 'A'.repeat(11),
  });
  const liveMatch = undoLastAction(finishedMatch);
  async function receiveSnapshot(revision, match) {
    const [frame] = encodeMessage({type: 'snapshot', revision, match});
    act(() => watchLink.receiveFrame(frame.text));
    await flushUpdates();
  }
  await receiveSnapshot(1, liveMatch);
  await pressControl('Resume match');
  await receiveSnapshot(2, finishedMatch);
  await screen.findByText('Match summary');

  await receiveSnapshot(3, liveMatch);

  expect(await screen.findByText('10-0-2')).toBeOnTheScreen();
});
