import type {AppServices} from 'services';
import {createRandomBytes} from 'services/random';
import {createFakeLocalNetwork, type Packet} from 'test/fakes/fakeLocalNetwork';
import {createListeners} from 'test/fakes/listeners';

import type {StandInContext} from './context';

/** The pages of one browser profile share a network, so a second tab can be the display. */
export function createDisplayStandIns({
  controls,
  device,
}: StandInContext): Pick<AppServices, 'localNetwork'> {
  const channel = new BroadcastChannel('localNetwork');
  const {subscribe, emit} = createListeners<Packet>();
  const address = `10.${createRandomBytes(3).join('.')}`;
  let isOnline = true;

  channel.onmessage = ({data}) => isOnline && emit(data);
  const localNetwork = createFakeLocalNetwork(
    {subscribe, emit: packet => isOnline && channel.postMessage(packet)},
    address,
  );
  device.networkState.subscribe(isNowOnline => {
    isOnline = isNowOnline;
    localNetwork.address = isOnline ? address : null;
  });
  controls.addAction('openDisplay', 'Open a second screen', () =>
    window.open(`/?route=${JSON.stringify({name: 'SecondDisplay'})}`),
  );
  return {localNetwork};
}
