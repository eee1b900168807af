import type {Element} from '@xmldom/xmldom';

import {PHONE_ANDROID_SOURCES, WEAR_ANDROID_SOURCES} from './files';
import {readXml} from './xml';

/** Each file must contain every element and attribute of its counterpart in required/. */
const REQUIREMENTS: [filePath: string, requiredName: string][] = [
  [`${PHONE_ANDROID_SOURCES}/AndroidManifest.xml`, 'phoneManifest'],
  [`${PHONE_ANDROID_SOURCES}/AndroidManifest.xml`, 'dataLayerManifest'],
  [`${PHONE_ANDROID_SOURCES}/res/values/wear.xml`, 'dataLayerCapability'],
  [`${PHONE_ANDROID_SOURCES}/res/xml/backup_rules.xml`, 'backupRules'],
  [
    `${PHONE_ANDROID_SOURCES}/res/xml/data_extraction_rules.xml`,
    'dataExtractionRules',
  ],
  [`${WEAR_ANDROID_SOURCES}/AndroidManifest.xml`, 'wearManifest'],
  [`${WEAR_ANDROID_SOURCES}/AndroidManifest.xml`, 'dataLayerManifest'],
  [`${WEAR_ANDROID_SOURCES}/res/values/wear.xml`, 'dataLayerCapability'],
];

function describeElement({tagName, attributes}: Element): string {
  const pairs = [...attributes].map(({name, value}) => ` ${name}="${value}"`);
  return `<${tagName}${pairs.join('')}>`;
}

function hasOwnValues(element: Element, required: Element): boolean {
  const requiredText = required.children.length > 0 ? '' : required.textContent;
  return (
    element.tagName === required.tagName &&
    (!requiredText || element.textContent === requiredText) &&
    [...required.attributes].every(
      ({name, value}) => element.getAttribute(name) === value,
    )
  );
}

/** The paths of the descendants of `required` that `element` lacks, in its closest candidates. */
function listMissingElements(element: Element, required: Element): string[] {
  return [...required.children].flatMap(requiredChild => {
    const description = describeElement(requiredChild);
    const [fewestMissing] = [...element.children]
      .filter(child => hasOwnValues(child, requiredChild))
      .map(child => listMissingElements(child, requiredChild))
      .sort((first, second) => first.length - second.length);
    return fewestMissing?.map(item => description + item) ?? description;
  });
}

export function checkManifests(): string[] {
  return REQUIREMENTS.flatMap(([filePath, requiredName]) =>
    listMissingElements(
      readXml(filePath),
      readXml(`scripts/nativeChecks/required/${requiredName}.xml`),
    ).map(item => `${filePath} lacks ${item}`),
  );
}
