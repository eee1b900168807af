import {screen, waitFor} from '@testing-library/react-native';

import {finishEvent} from 'features/events';
import {launchWithEvents} from 'test/app/events';
import {pressControl} from 'test/app/launchApp';
import {buildEvent, playRounds} from 'test/builders/events';
import {setUpAppFixture} from 'test/crews/appFixture';

const {createMember, launchAndJoin} = setUpAppFixture();

test('"Post to crew" sends the night to the other members', async () => {
  const leo = await createMember('Leo');
  const services = await launchAndJoin(leo.link);
  screen.unmount();
  await launchWithEvents(
    [finishEvent(playRounds(buildEvent(), 3), 'total', 0)],
    {name: 'Podium', params: {eventId: 'event-1'}},
    services,
  );

  await pressControl('Post to crew');
  await pressControl('Post');

  await waitFor(async () =>
    expect(await leo.listPosts()).toMatchObject([
      {content: {result: {id: 'event-1', name: 'Thursday Americano'}}},
    ]),
  );
});
