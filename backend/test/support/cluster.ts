import {execFile, execFileSync, spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {existsSync} from 'node:fs';
import {chown, mkdtemp, rm} from 'node:fs/promises';
import {createServer, type AddressInfo} from 'node:net';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';

type TestCluster = {
  url: string;
  startCluster(): Promise<void>;
  /** Stops without a checkpoint, so the next start runs crash recovery. */
  crashCluster(): Promise<void>;
  deleteCluster(): Promise<void>;
};

/** Debian keeps the server's programs off PATH, in the directory that pg_config names. */
function findProgram(name: string): string {
  const {stdout} = spawnSync('pg_config', ['--bindir'], {encoding: 'utf8'});
  const programPath = stdout && path.join(stdout.trim(), name);
  return programPath && existsSync(programPath) ? programPath : name;
}

/** PostgreSQL refuses to run as root. */
function getUnprivilegedIds(): {uid: number; gid: number} | undefined {
  const getId = (flag: string): number =>
    Number(execFileSync('id', [flag, 'nobody'], {encoding: 'utf8'}));
  return process.getuid?.() === 0
    ? {uid: getId('-u'), gid: getId('-g')}
    : undefined;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const {port} = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Starts a private PostgreSQL cluster on loopback, for tests that stop the database. */
export async function createTestCluster(): Promise<TestCluster> {
  const directory = await mkdtemp(path.join(tmpdir(), 'rallycall-cluster-'));
  const ids = getUnprivilegedIds();
  if (ids) {
    await chown(directory, ids.uid, ids.gid);
  }
  const port = await findFreePort();

  async function runProgram(name: string, ...args: string[]): Promise<void> {
    await promisify(execFile)(findProgram(name), args, {
      ...ids,
      cwd: directory,
      env: {
        PATH: process.env.PATH,
        PGDATA: path.join(directory, 'data'),
        LC_ALL: 'C',
      },
    });
  }
  const settings = `-p ${port} -h 127.0.0.1 -c unix_socket_directories=`;
  const startCluster = (): Promise<void> =>
    runProgram('pg_ctl', 'start', '--log=server.log', `--options=${settings}`);
  const crashCluster = (): Promise<void> =>
    runProgram('pg_ctl', 'stop', '--mode=immediate');

  await runProgram('initdb', '--username=test', '--auth=trust', '--no-sync');
  await startCluster();
  return {
    url: `postgresql://test@127.0.0.1:${port}/postgres`,
    startCluster,
    crashCluster,
    async deleteCluster() {
      if (existsSync(path.join(directory, 'data', 'postmaster.pid'))) {
        await crashCluster();
      }
      await rm(directory, {recursive: true, force: true});
    },
  };
}
