import {act, screen, waitFor} from '@testing-library/react-native';

import {
  startScoreReceiver,
  type ReceiverEvent,
} from 'data/redux/display/scoreReceiver';
import {startScoreSender} from 'data/redux/display/scoreSender';
import {
  formatDisplayLink,
  formatPairingCode,
  parsePairingCode,
  type DisplayAddress,
} from 'features/display';
import {
  flushUpdates,
  launchApp,
  pressControl,
  typeText,
} from 'test/app/launchApp';
import {launchWithMatches, tapRallies} from 'test/app/liveScore';
import {buildDisplayScore} from 'test/builders/displayScore';
import {buildMatch} from 'test/builders/matches';
import {createFakeServices, type FakeServices} from 'test/fakes';
import {createFakeLocalNetwork} from 'test/fakes/fakeLocalNetwork';

const OTHER_HOST = '192.168.1.30';
const TOKEN = '01ab0f';

let stopOtherDevice: (() => void) | undefined;

function joinNetwork({localNetwork}: FakeServices) {
  return createFakeLocalNetwork(localNetwork.bus, OTHER_HOST);
}

async function startOtherDisplay(services: FakeServices) {
  const events: ReceiverEvent[] = [];
  const receiver = startScoreReceiver(TOKEN, event => events.push(event));
  const {port} = await joinNetwork(services).listen(
    0,
    receiver.acceptConnection,
  );
  stopOtherDevice = receiver.stopReceiver;
  return {
    events,
    code: formatPairingCode({host: OTHER_HOST, port, token: TOKEN}),
  };
}

async function readShownCode(): Promise<string> {
  return (await screen.findByText(/^(\w{4}-){3}\w{4}$/)).props.children;
}

async function launchPairedDisplay() {
  const services = await launchApp({initialRoute: {name: 'SecondDisplay'}});
  const {address} = parsePairingCode(await readShownCode()) as {
    address: DisplayAddress;
  };
  const phone = startScoreSender(
    joinNetwork(services),
    address,
    () => undefined,
  );
  stopOtherDevice = phone.stopSender;
  await flushUpdates();
  return phone;
}

afterEach(async () => {
  stopOtherDevice?.();
  await flushUpdates();
});

describe('the scoring phone', () => {
  test('sends each rally to the display of a scanned link', async () => {
    const services = await launchWithMatches([buildMatch()]);
    const {code, events} = await startOtherDisplay(services);
    act(() => services.links.receiveLink(formatDisplayLink(code)));
    await pressControl('Done');

    await tapRallies('AAB');

    expect(events.at(-1)).toMatchObject({
      score: {
        teams: {
          A: {name: 'Maya & Leo', points: '30'},
          B: {name: 'Inés & Tom', points: '15'},
        },
      },
    });
  });

  test('pairs from the link that launched the app', async () => {
    const services = createFakeServices();
    const {code} = await startOtherDisplay(services);
    services.links.initialUrl = formatDisplayLink(code);

    await launchApp({services});

    expect(await screen.findByText('Screen connected')).toBeVisible();
  });

  test('pairs by a typed code, and disconnects', async () => {
    const services = await launchApp({initialRoute: {name: 'PairDisplay'}});
    const {code, events} = await startOtherDisplay(services);
    await typeText('Or type its code', code.toLowerCase());
    await pressControl('Connect');
    await screen.findByText('Screen connected');

    await pressControl('Disconnect');

    await waitFor(() => expect(events.at(-1)).toEqual({type: 'disconnect'}));
  });

  test('keeps a mistyped code and names the cause', async () => {
    await launchApp({initialRoute: {name: 'PairDisplay'}});
    await typeText('Or type its code', 'R2M0-2560');

    await pressControl('Connect');

    expect(
      screen.getByText('The code has 16 letters and digits.'),
    ).toBeVisible();
    expect(screen.getByLabelText('Or type its code')).toHaveDisplayValue(
      'R2M0-2560',
    );
  });
});

describe('the second device', () => {
  test('waits for a match once a phone pairs', async () => {
    await launchPairedDisplay();

    expect(screen.getByText('Ready for the first serve')).toBeVisible();
  });

  test('keeps the last score when the phone disconnects', async () => {
    const phone = await launchPairedDisplay();
    phone.sendScore(buildDisplayScore(buildMatch({winners: 'AAB'})));
    await flushUpdates();

    phone.stopSender();
    await flushUpdates();

    expect(screen.getByLabelText(/^Maya & Leo\. Score: 30/)).toBeVisible();
    expect(
      screen.getByText('Phone disconnected – last score shown'),
    ).toBeVisible();
  });

  test('keeps its code after a visit to another app', async () => {
    const {appLifecycle} = await launchApp({
      initialRoute: {name: 'SecondDisplay'},
    });
    const code = await readShownCode();

    appLifecycle.setForeground(false);
    appLifecycle.setForeground(true);
    await flushUpdates();

    expect(await readShownCode()).toBe(code);
  });

  test('asks for Wi-Fi, and shows its code once it has an address', async () => {
    const services = createFakeServices();
    services.localNetwork.address = null;
    await launchApp({services, initialRoute: {name: 'SecondDisplay'}});
    await screen.findByText('Join a Wi-Fi network');

    services.localNetwork.address = '10.0.0.7';
    act(() => services.networkState.setOnline(true));

    expect(parsePairingCode(await readShownCode())).toMatchObject({
      address: {host: '10.0.0.7'},
    });
  });
});
