import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createInterface} from 'node:readline';

export type ServerProcess = {
  url: string;
  pid: number;
  /** Everything written to stdout and stderr so far. */
  getOutput(): string;
  /** Resolves with the exit code, which is null when `signal` killed the process. */
  stopProcess(signal?: NodeJS.Signals): Promise<number | null>;
};

export async function createMediaDirectory(): Promise<{
  mediaDirectory: string;
  deleteDirectory(): Promise<void>;
}> {
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'rallycall-media-'));
  return {
    mediaDirectory,
    deleteDirectory: () => rm(mediaDirectory, {recursive: true, force: true}),
  };
}

/** Runs the command of `npm run server` on a free loopback port. Rejects with the output when it exits early. */
export async function startServerProcess(
  variables: Record<string, string>,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/index.ts'], {
    cwd: path.join(__dirname, '..', '..'),
    env: {...process.env, HOST: '127.0.0.1', PORT: '0', ...variables},
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', chunk => {
      output += chunk;
    });
  }
  const exitCode = once(child, 'close').then(([code]) => code);
  const port = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      if (line.includes('"listening"')) {
        resolve(JSON.parse(line).port);
      }
    });
    exitCode.then(code => reject(new Error(`Exit code ${code}: ${output}`)));
  });
  return {
    url: `http://127.0.0.1:${port}`,
    pid: child.pid as number,
    getOutput: () => output,
    stopProcess(signal = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}
