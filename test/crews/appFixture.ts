import {screen} from '@testing-library/react-native';

import {launchApp, pressControl, typeText} from 'test/app/launchApp';
import {startMemoryCrewServer, type TestCrewServer} from 'test/crewServer';
import {createFakeServices} from 'test/fakes';

import {createCrewServices, createNodeClient} from './nodeClient';
import {createScriptedMember} from './scriptedMember';

/** Gives each test of the calling file a stand-in server, and the means to put the app and scripted members on it. */
export function setUpAppFixture() {
  let server: TestCrewServer;
  beforeEach(async () => {
    server = await startMemoryCrewServer();
  });
  afterEach(async () => {
    await server.closeServer();
  });

  const createServices = () => ({
    ...createFakeServices(),
    ...createCrewServices(server.url),
  });
  const createMember = (
    name: string,
    entry: Parameters<typeof createScriptedMember>[2] = {crewName: 'Regulars'},
  ) => createScriptedMember(createNodeClient(server.url), name, entry);

  return {
    createServices,
    createMember,
    /** Launches the app with `link`, joins as Maya and waits for the feed. */
    async launchAndJoin(link: string, services = createServices()) {
      services.links.initialUrl = link;
      await launchApp({services});
      services.links.initialUrl = null;
      await typeText('Your name in the crew', 'Maya');
      await pressControl('Join crew');
      await screen.findByLabelText('Message the crew');
      return services;
    },
  };
}

export async function sendMessage(text: string) {
  await typeText('Message the crew', text);
  await pressControl('Send');
}
