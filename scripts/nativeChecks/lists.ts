/** The first capture group of each match of `pattern`, which must be global. */
export function listCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(match => match[1]);
}

export function listMissing(actual: string[], expected: string[]): string[] {
  return [...new Set(expected)].filter(item => !actual.includes(item));
}

/** One problem per item that is in only one of the lists. */
export function compareLists(
  subject: string,
  actual: string[],
  expected: string[],
): string[] {
  return [
    ...listMissing(actual, expected).map(item => `${subject} lacks ${item}`),
    ...listMissing(expected, actual).map(
      item => `${subject} has unexpected ${item}`,
    ),
  ];
}
