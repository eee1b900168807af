import {readFileSync} from 'node:fs';
import path from 'node:path';

import {MOTION_WINDOW} from 'features/shots';

const KOTLIN_PATH =
  'android/app/src/main/java/app/rallycall/watch/motion/MotionWindow.kt';

function convertToCamelCase(name: string) {
  return name
    .toLowerCase()
    .replace(/_(\w)/g, (_match, letter) => letter.toUpperCase());
}

test('the Kotlin window cutter uses the constants of features/shots', () => {
  const source = readFileSync(path.join(__dirname, KOTLIN_PATH), 'utf8');

  const constants = [...source.matchAll(/^ +const val (\w+) = (.+)$/gm)].map(
    ([, name, value]) => [convertToCamelCase(name), Number(value)],
  );

  expect(Object.fromEntries(constants)).toEqual(MOTION_WINDOW);
});
