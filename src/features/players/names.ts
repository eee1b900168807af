import {countGraphemes, graphemeSegments} from 'unicode-segmenter/grapheme';
import {z} from 'zod';

const MAX_NAME_LENGTH = 30;

/** Bounds the work on pasted text; 30 of the longest emoji sequences fit. */
const MAX_NAME_CODE_UNITS = 600;

/** Control, zero-width and direction characters, except the joiners that scripts and emoji need. */
const INVISIBLE_CHARACTERS =
  // eslint-disable-next-line no-control-regex -- The pattern removes control characters.
  /[\u0000-\u001f\u007f-\u009f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const JOINERS = /\u200c|\u200d/g;
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

export type NameError = 'empty' | 'tooLong';

export function normalizeName(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\s/g, ' ')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/ +/g, ' ')
    .trim();
}

/** Counts characters as the user sees them (grapheme clusters). */
export function findNameError(text: string): NameError | null {
  const name = normalizeName(text);
  if (name.replace(JOINERS, '').trim() === '') {
    return 'empty';
  }
  return name.length > MAX_NAME_CODE_UNITS ||
    countGraphemes(name) > MAX_NAME_LENGTH
    ? 'tooLong'
    : null;
}

export const nameSchema = z
  .string()
  .refine(text => findNameError(text) === null, {
    message: `name must have 1 to ${MAX_NAME_LENGTH} characters`,
  });

/** Names with equal keys are the same name: "Ana" and "ana ". */
export function getNameKey(text: string): string {
  return normalizeName(text).toLowerCase();
}

function getSearchKey(text: string): string {
  return getNameKey(text).normalize('NFD').replace(COMBINING_ACCENTS, '');
}

export function findByName<Item extends {name: string}>(
  items: readonly Item[],
  text: string,
): Item | undefined {
  const nameKey = getNameKey(text);
  return items.find(item => getNameKey(item.name) === nameKey);
}

/** Ignores case and accents, so "ines" finds "Inés". */
export function filterByName<Item extends {name: string}>(
  items: readonly Item[],
  query: string,
): Item[] {
  const searchKey = getSearchKey(query);
  return items.filter(item => getSearchKey(item.name).includes(searchKey));
}

export function getInitial(name: string): string {
  const [firstGrapheme] = graphemeSegments(name);
  return firstGrapheme?.segment.toUpperCase() ?? '';
}
