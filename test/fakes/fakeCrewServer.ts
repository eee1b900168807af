import {CrewError} from 'features/crewProtocol';
import type {CrewServer} from 'services/crewServer';

/** A client whose server is unreachable, until `client` is set and `isReachable` is true. */
export function createFakeCrewServer() {
  function getClient(): CrewServer {
    crewServer.contactCount++;
    if (!crewServer.client || !crewServer.isReachable) {
      throw new CrewError('unavailable', 'The crew server is unreachable');
    }
    return crewServer.client;
  }

  const transport: CrewServer = {
    url: 'https://crews.example.com',
    sendRequest: async request => getClient().sendRequest(request),
    openSocket: (credentials, listener) =>
      getClient().openSocket(credentials, listener),
  };
  const crewServer = {
    ...transport,
    client: null as CrewServer | null,
    isReachable: true,
    contactCount: 0,
    connectClient(client: CrewServer): void {
      crewServer.client = client;
      crewServer.url = client.url;
    },
  };
  return crewServer;
}
