import {spawnSync} from 'node:child_process';

import {listFiles, ROOT_DIRECTORY} from './files';

const COMMAND_NOT_FOUND_STATUS = 127;

/** KTLINT_COMMAND is a shell command, such as `java -jar ktlint.jar`. */
export function checkKotlinStyle(): string[] {
  const command = process.env.KTLINT_COMMAND ?? 'ktlint';
  const filePaths = listFiles(['android', 'wear'], /\.kts?$/);
  const {status, stdout, stderr} = spawnSync(
    'sh',
    ['-c', `${command} --relative "$@"`, 'sh', ...filePaths],
    {cwd: ROOT_DIRECTORY, encoding: 'utf8'},
  );
  if (status === COMMAND_NOT_FOUND_STATUS) {
    return [
      `Cannot run "${command}": put ktlint on PATH or set KTLINT_COMMAND`,
    ];
  }
  return status === 0 ? [] : `${stdout}${stderr}`.trim().split('\n');
}
