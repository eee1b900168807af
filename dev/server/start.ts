import {startDevCrewServer} from './crewServer';
import {startPreviewServer} from './previewServer';

const DEFAULT_PORT = 8090;

async function startDevServers(): Promise<void> {
  const port = Number(process.env.PORT ?? DEFAULT_PORT);
  const crewServer = await startDevCrewServer({port: port && port + 1});
  console.log(`Crew server: ${crewServer.description}`);
  console.log('Building the preview. The first build takes about a minute.');
  const preview = await startPreviewServer({
    port,
    crewServerUrl: crewServer.url,
  });
  console.log(`Rallycall preview: ${preview.url}`);

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, async () => {
      await Promise.all([preview.closeServer(), crewServer.closeServer()]);
      process.exit(0);
    });
  }
}

startDevServers().catch(error => {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
});
