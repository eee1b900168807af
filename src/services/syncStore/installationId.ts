import {exists, mkdir, readFile, writeFile} from '@dr.pogodin/react-native-fs';

import {createRandomId} from 'services/random';

/** On Android, `directory` must be one that system backups skip. On iOS, this excludes it. */
export async function loadInstallationId(directory: string): Promise<string> {
  const path = `${directory}/installation-id`;
  if (!(await exists(path))) {
    await mkdir(directory, {NSURLIsExcludedFromBackupKey: true});
    await writeFile(path, createRandomId());
  }
  return readFile(path);
}
