import {act, screen} from '@testing-library/react-native';

import {formatInviteLink} from 'features/crewProtocol';
import {launchApp, pressControl, typeText} from 'test/app/launchApp';
import {setUpAppFixture} from 'test/crews/appFixture';

const {createMember, createServices, launchAndJoin} = setUpAppFixture();

function launchJoinScene(services = createServices()) {
  return launchApp({services, initialRoute: {name: 'CrewJoin'}});
}

test('a link received while the app runs opens the invitation', async () => {
  const leo = await createMember('Leo');
  const {links} = await launchApp({services: createServices()});

  act(() => links.receiveLink(leo.link));

  expect(await screen.findByText('Regulars')).toBeOnTheScreen();
});

test('the link that launched the app does not open again when the language changes', async () => {
  const services = createServices();
  services.links.initialUrl = (await createMember('Leo')).link;
  await launchApp({services});
  await screen.findByText('Regulars');
  await pressControl('Back');

  await pressControl('Settings');
  await pressControl('Español', 'radio');

  expect(screen.getByRole('heading', {name: 'Ajustes'})).toBeOnTheScreen();
});

test('a link inside a pasted chat message is found', async () => {
  const leo = await createMember('Leo');
  await launchJoinScene();

  await typeText('Invite link', `[21:04] Leo: join us!\n${leo.link}. See you`);

  expect(await screen.findByText('Regulars')).toBeOnTheScreen();
});

test('a link that was cut off is explained', async () => {
  const leo = await createMember('Leo');
  await launchJoinScene();

  await typeText('Invite link', leo.link.slice(0, -9));

  expect(screen.getByText(/^This link is cut off/)).toBeOnTheScreen();
});

test('a link that was reset is explained', async () => {
  const leo = await createMember('Leo');
  await leo.api.replaceInvite(leo.createInvite());
  await launchJoinScene();

  await typeText('Invite link', leo.link);

  expect(
    await screen.findByText(/^This link has been reset/),
  ).toBeOnTheScreen();
});

test('a link of another server is refused without a request', async () => {
  const {invite} = await createMember('Leo');
  const {crewServer} = await launchJoinScene();

  await typeText(
    'Invite link',
    formatInviteLink('https://other.example', invite),
  );

  expect(screen.getByText(/different Rallycall server/)).toBeOnTheScreen();
  expect(crewServer.contactCount).toBe(0);
});

test('a link opened offline can be tried again', async () => {
  const leo = await createMember('Leo');
  const services = createServices();
  services.networkState.setOnline(false);
  await launchJoinScene(services);
  await typeText('Invite link', leo.link);
  await screen.findByText(/^Can’t reach the server/);

  act(() => services.networkState.setOnline(true));
  await pressControl('Try again');

  expect(await screen.findByText('Regulars')).toBeOnTheScreen();
});

test('a member’s own link offers to open the crew', async () => {
  const leo = await createMember('Leo');
  const {links} = await launchAndJoin(leo.link);

  act(() => links.receiveLink(leo.link));
  await pressControl('Open crew');

  expect(await screen.findByLabelText('Message the crew')).toBeOnTheScreen();
});

test('a build without a server address says so', async () => {
  const services = createServices();
  services.crewServer.url = null;

  await launchJoinScene(services);

  expect(screen.getByText('Crews are switched off')).toBeOnTheScreen();
});
