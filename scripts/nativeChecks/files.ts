import {execFileSync} from 'node:child_process';
import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.join(__dirname, '../..');
export const PHONE_ANDROID_SOURCES = 'android/app/src/main';
export const WEAR_ANDROID_SOURCES = 'wear/android/app/src/main';

export function resolvePath(filePath: string): string {
  return path.join(ROOT_DIRECTORY, filePath);
}

export function readText(filePath: string): string {
  return readFileSync(resolvePath(filePath), 'utf8');
}

/** The files that Git does not ignore, relative to the root. Throws when `pattern` matches none. */
export function listFiles(directories: string[], pattern: RegExp): string[] {
  const filePaths = execFileSync(
    'git',
    ['ls-files', '-z', '-co', '--exclude-standard', '--', ...directories],
    {cwd: ROOT_DIRECTORY, encoding: 'utf8'},
  )
    .split('\0')
    .filter(filePath => filePath !== '' && pattern.test(filePath))
    .filter(filePath => existsSync(resolvePath(filePath)));
  if (filePaths.length === 0) {
    throw new Error(`No file in ${directories.join(', ')} matches ${pattern}`);
  }
  return filePaths;
}
