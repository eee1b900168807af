import {startMemoryCrewServer, type TestCrewServer} from 'test/crewServer';

import {startCrewDevice, type CrewDevice} from './crewDevice';
import {createCrewServices, type CrewServices} from './nodeClient';

/** Gives each test of the calling file its own stand-in server, and stops the test's devices after it. */
export function setUpCrewFixture() {
  let server: TestCrewServer;
  let devices: CrewDevice[] = [];

  beforeEach(async () => {
    server = await startMemoryCrewServer();
  });
  afterEach(async () => {
    devices.forEach(device => device.stopSaga());
    devices = [];
    await server.closeServer();
  });

  async function startDevice(services?: CrewServices) {
    const device = await startCrewDevice(
      services ?? createCrewServices(server.url),
    );
    devices.push(device);
    return device;
  }

  return {
    getServer: () => server,
    startDevice,
    async startOwnerAndMember() {
      const [owner, member] = [await startDevice(), await startDevice()];
      await owner.createCrew('Regulars', 'Maya');
      await member.joinCrew(await owner.getInvite(), 'Leo');
      return {owner, member};
    },
  };
}
