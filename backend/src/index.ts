import {readConfiguration} from './configuration';
import {createLogger} from './logger';
import {createPostgresRepository} from './repository/postgres';
import {migrateDatabase} from './repository/postgres/migrate';
import {startCrewServer} from './server';

async function runServer(): Promise<void> {
  const {databaseUrl, ...configuration} = readConfiguration(process.env);
  const logger = createLogger();
  await migrateDatabase(databaseUrl);
  const server = await startCrewServer({
    ...configuration,
    repository: createPostgresRepository(databaseUrl, logger),
    logger,
  });
  // The handlers stay installed, because npm forwards a signal that the terminal has already sent.
  const stopSignal = new Promise(resolve => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  logger.info({port: server.port}, 'listening');

  logger.info({signal: await stopSignal}, 'stopping');
  await server.closeServer();
  logger.info('stopped');
}

runServer().catch((error: Error) => {
  console.error(`The crew server failed: ${error.message}`);
  process.exit(1);
});
