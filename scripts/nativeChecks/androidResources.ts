import path from 'node:path';

import {
  listFiles,
  PHONE_ANDROID_SOURCES,
  readText,
  WEAR_ANDROID_SOURCES,
} from './files';
import {listCaptures, listMissing} from './lists';
import {readXml} from './xml';

/** The prefix `abc_` marks a resource of AppCompat. */
const XML_REFERENCE =
  /@((?:array|color|drawable|layout|mipmap|string|style|xml)\/(?!abc_)[\w.]+)/g;
const KOTLIN_REFERENCE = /(?<![\w.])R\.(\w+\.\w+)/g;

/** The resources that a file under res/ defines, as `type/name`. */
function listResources(filePath: string): string[] {
  const [type] = path.basename(path.dirname(filePath)).split('-');
  if (type === 'values') {
    return [...readXml(filePath).children].map(
      element =>
        `${element.tagName.replace('string-', '')}/${element.getAttribute(
          'name',
        )}`,
    );
  }
  const ids =
    type === 'layout' ? listCaptures(readText(filePath), /@\+(id\/\w+)/g) : [];
  return [`${type}/${path.parse(filePath).name}`, ...ids];
}

function checkReferences(directory: string, extraNames: string[]): string[] {
  const names = [
    ...listFiles([directory], /\/res\//).flatMap(listResources),
    ...extraNames,
  ];
  return listFiles([directory], /\.(kt|xml)$/).flatMap(filePath => {
    const text = readText(filePath);
    const references = filePath.endsWith('.kt')
      ? listCaptures(text, KOTLIN_REFERENCE).map(name => name.replace('.', '/'))
      : listCaptures(text, XML_REFERENCE);
    return listMissing(names, references).map(
      name => `${filePath} refers to the undefined resource ${name}`,
    );
  });
}

/** The resource compiler would fail on a reference that does not resolve. */
export function checkAndroidResources(): string[] {
  const generatedStrings = listCaptures(
    readText('android/app/build.gradle'),
    /^\s+(\w+): "RALLYCALL_/gm,
  ).map(name => `string/${name}`);
  // The Wear OS build copies the phone's icons.
  const sharedIcons = listFiles([PHONE_ANDROID_SOURCES], /\/ic_\w+\.\w+$/);
  return [
    ...checkReferences(PHONE_ANDROID_SOURCES, generatedStrings),
    ...checkReferences(
      WEAR_ANDROID_SOURCES,
      sharedIcons.flatMap(listResources),
    ),
  ];
}
