import {
  listFiles,
  PHONE_ANDROID_SOURCES,
  readText,
  WEAR_ANDROID_SOURCES,
} from './files';
import {compareLists, listCaptures, listMissing} from './lists';
import {readPropertyList} from './propertyLists';
import {readXml} from './xml';

type Catalog = Map<string, string>;

const WATCH_STRINGS = 'ios/RallycallWatch/en.lproj/Localizable.strings';
const STRINGS_LINE = /^"([^"]+)" = "((?:[^"\\]|\\.)+)";$/;
const PLACEHOLDER = /(%(?:\d\$)?[@sd])/g;

function readAppleStrings(filePath: string): Catalog {
  const lines = readText(filePath).split('\n').filter(Boolean);
  return new Map(
    lines.map(line => {
      const match = STRINGS_LINE.exec(line);
      if (!match) {
        throw new Error(`${filePath} has a malformed line: ${line}`);
      }
      return [match[1], match[2]];
    }),
  );
}

function readAndroidStrings(filePath: string): Catalog {
  return new Map(
    [...readXml(filePath).children]
      .filter(element => element.getAttribute('translatable') !== 'false')
      .map(element => [
        element.getAttribute('name') ?? '',
        element.textContent ?? '',
      ]),
  );
}

/** Each key, followed by the placeholders of its text. */
function listSignatures(catalog: Catalog): string[] {
  return [...catalog].map(([key, text]) =>
    [key, ...listCaptures(text, PLACEHOLDER).sort()].join(' '),
  );
}

function compareLanguages(
  readCatalog: (filePath: string) => Catalog,
  englishPath: string,
  spanishPath: string,
): string[] {
  return compareLists(
    spanishPath,
    listSignatures(readCatalog(spanishPath)),
    listSignatures(readCatalog(englishPath)),
  );
}

function checkPermissionTexts(directory: string): string[] {
  const filePath = `${directory}/en.lproj/InfoPlist.strings`;
  return compareLists(
    filePath,
    [...readAppleStrings(filePath).keys()],
    Object.keys(readPropertyList(`${directory}/Info.plist`)).filter(key =>
      key.endsWith('UsageDescription'),
    ),
  );
}

/** A key with an interpolation, such as "sport.\(name)", counts as the prefix before it. */
function checkWatchKeyUsage(): string[] {
  const source = listFiles(['ios/RallycallWatch'], /\.swift$/)
    .map(readText)
    .join('\n');
  const usedKeys = listCaptures(source, /\b(?:translate|self)\("([\w.]+)"/g);
  const prefixes = listCaptures(source, /\b(?:translate|self)\("([\w.]+)\\\(/g);
  const keys = [...readAppleStrings(WATCH_STRINGS).keys()];
  const unusedKeys = listMissing(usedKeys, keys).filter(
    key => !prefixes.some(prefix => key.startsWith(prefix)),
  );
  return [
    ...listMissing(keys, usedKeys).map(key => `${WATCH_STRINGS} lacks ${key}`),
    ...unusedKeys.map(key => `${WATCH_STRINGS} has unused ${key}`),
  ];
}

export function checkTranslations(): string[] {
  return [
    ...listFiles(['ios'], /en\.lproj\/.+\.strings$/).flatMap(filePath =>
      compareLanguages(
        readAppleStrings,
        filePath,
        filePath.replace('en.lproj', 'es.lproj'),
      ),
    ),
    ...[PHONE_ANDROID_SOURCES, WEAR_ANDROID_SOURCES].flatMap(directory =>
      compareLanguages(
        readAndroidStrings,
        `${directory}/res/values/strings.xml`,
        `${directory}/res/values-es/strings.xml`,
      ),
    ),
    ...['ios/Rallycall', 'ios/RallycallWatch'].flatMap(checkPermissionTexts),
    ...checkWatchKeyUsage(),
  ];
}
