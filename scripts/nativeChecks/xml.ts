import {DOMParser, onWarningStopParsing, type Element} from '@xmldom/xmldom';

import {listFiles, readText} from './files';

/** Returns the root element. Throws for malformed XML. */
export function readXml(filePath: string): Element {
  const parser = new DOMParser({onError: onWarningStopParsing});
  const {documentElement} = parser.parseFromString(
    readText(filePath),
    'text/xml',
  );
  if (!documentElement) {
    throw new Error('The document has no root element');
  }
  return documentElement;
}

export function checkXmlSyntax(): string[] {
  return listFiles(
    ['android', 'ios', 'wear/android'],
    /\.(xml|plist|entitlements|xcprivacy|storyboard|xcscheme)$/,
  ).flatMap(filePath => {
    try {
      readXml(filePath);
      return [];
    } catch (error) {
      return `${filePath}: ${error}`;
    }
  });
}
