import {act, screen} from '@testing-library/react-native';

import {launchApp, pressControl, typeText} from 'test/app/launchApp';
import {setUpAppFixture} from 'test/crews/appFixture';

const {createServices} = setUpAppFixture();

test('going back while the crew is saved stays on the crew', async () => {
  const services = await launchApp({
    services: createServices(),
    initialRoute: {name: 'CrewCreate'},
  });
  await typeText('Crew name', 'Regulars');
  await typeText('Your name in the crew', 'Maya');
  await pressControl('Create crew');
  await pressControl('Members', 'radio');
  await pressControl('Edit crew');
  await typeText('Crew name', 'Sunday club');
  const {sendRequest} = services.crewServer;
  let releaseRequest;
  const release = new Promise(resolve => (releaseRequest = resolve));
  services.crewServer.sendRequest = request =>
    release.then(() => sendRequest(request));

  await pressControl('Save');
  await pressControl('Back');
  await act(async () => releaseRequest());

  await screen.findAllByText('Sunday club');
  expect(screen.getByRole('radio', {name: 'Members'})).toBeOnTheScreen();
});
