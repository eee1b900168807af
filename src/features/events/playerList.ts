import {findNameError, getNameKey, normalizeName} from 'features/players';

import {dropDetailColumns} from './playerTable';

/** Far above a group chat message that lists 24 players. */
export const MAX_PLAYER_LIST_LENGTH = 5000;

export type ListEntry = {
  name: string;
  /** Why the entry is not taken as a player; null if it is. */
  exclusion: 'notName' | 'reserve' | 'duplicate' | 'tooLong' | null;
};

const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;
/** The start of a copied message: "[10/1/27, 20:15] Maya: " or "10/1/27, 20:15 - Maya: ". */
const MESSAGE_PREFIX =
  /^(?:\[[^\]]*\d:\d\d[^\]]*\]|[\d/.]+,? \d+:\d\d[^-]{0,6}-) ([^:]+): ?/;
/** Appended by a chat app, as in "<This message was edited>". */
const MESSAGE_SUFFIX = /<[^<>]* [^<>]*>$/;
const KEYCAP = /((?:\d\ufe0f?\u20e3)+|\u{1f51f})/gu;
const EMOJI =
  /(?:[\p{Extended_Pictographic}\u{1f1e6}-\u{1f1ff}\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}✓✗☐★☆]\ufe0f?\u200d?)+/gu;
const EMOJI_BETWEEN_NAMES = /(\p{L}) ?[🎾🏓🆚] ?(?=\p{L})/gu;
/** "~Leo~" is shown crossed out, and marks a player who dropped out. */
const STRIKETHROUGH = /~[^~]*[^~@\s]~/g;
const TEXT_STYLE = /^```[a-z]*$|[*_`"“”]/g;
/** "1.", "2)", "#3", "4 -" or "5 ", but not the start of "20:00", "10/1" or "8 pm". */
const NUMBER_MARKER =
  /^[#(]?\d{1,2}(?!\d|[:./]\d| ?(?:[ap]m|h)\b)(?: ?[.):\-–—º°,;]+| |$|(?=\p{Lu}))/u;
const BULLET_MARKER = /^(?:[-–—•·●○◦‣⁃>+]|\* |\[[ x]?\])+/i;
const INLINE_NUMBER = / (?=\d{1,2}[.)] ?\p{L})/gu;
const SEPARATOR =
  /(?:,(?!\d\d?$)|[;|/&、，])(?![^(]*\))| (?:and|y|vs\.?|\+) (?!\d)/;
/** "(left)", "- late", ": yes", "+1", a rating such as "3.5", or "paid". */
const NOTE =
  / ?\(.*\)| [-–—] .*|: .*| ?\+ ?\d$| \d[.,]\d\d?$| (?:paid|pagad[oa])$/gi;
const EDGE_PUNCTUATION = /^[ @~\-–—:.]+|[ ~\-–—:!?]+$/g;
const LETTER = /\p{L}/u;

const RESERVE_HEADING =
  /^(?:reserves?(?: list)?|subs?|substitutes?|wait(?:ing)? ?list|waiting|maybe|out|can['’]?t (?:make it|play)|reservas?|suplentes?|(?:lista de|en) espera|bajas?)(?: \(\d+\))?(?: ?:|\W*$)/i;
/** Times, dates, prices, links, questions, and the words of a title. "Domingo" is also a name. */
const NOT_A_NAME =
  /\d[:./-]\d|\d ?(?:[ap]m|h)\b|[€$£?]|https?:|\b(?:americanos?|americana|mexicano|p[aá]del|pickleball|tournament|torneo|pozo|players?|jugador[ae]s|lista?|names?|nombres?|courts?|pistas?|club|tonight|tomorrow|hoy|mañana|see you|nos vemos|please|thanks|por favor|gracias|(?:mon|tues|wednes|thurs|fri|satur|sun)day|lunes|martes|mi[eé]rcoles|jueves|viernes|s[aá]bado)\b/i;
/** A date, time, venue, level or price, introduced by its emoji or its label. */
const DETAIL_PREFIX =
  /^[*_]?(?:[📅📆🗓⏰🕐-🕧📍💰💵💶💷]|(?:when|where|date|time|venue|location|level|cost|price|fecha|día|hora|lugar|dónde|nivel|precio)[*_ ]?:)/iu;
const MARKED_DETAIL = /\d:\d\d|[€$£]|^(?:courts?|pistas?|players|jugadores)\b/i;
const COLUMN_HEADING = /^(?:names?|nombres?|players?|jugador(?:es)?):?$/i;
const MAX_NAME_WORD_COUNT = 5;

type Line = {text: string; hasMarker: boolean; isDetail: boolean};

function parseLine(rawText: string): Line {
  const text = normalizeName(
    rawText
      .replace(STRIKETHROUGH, '')
      .replace(EMOJI_BETWEEN_NAMES, '$1, ')
      .replace(EMOJI, ' '),
  );
  if (DETAIL_PREFIX.test(rawText)) {
    return {
      text: text.replace(TEXT_STYLE, ''),
      hasMarker: false,
      isDetail: true,
    };
  }
  const body = text.replace(BULLET_MARKER, '');
  const unstyled = body.replace(TEXT_STYLE, '').trim();
  const content = unstyled.replace(NUMBER_MARKER, '');
  return {
    text: content.trim(),
    hasMarker: body !== text || content !== unstyled,
    isDetail: false,
  };
}

function splitLines(text: string): Line[] {
  const rawLines = dropDetailColumns(
    text.replace(KEYCAP, ' 1. ').split(LINE_BREAK),
  )
    // A remaining tab separates two names, unless it follows a marker.
    .map(line => line.replace(/([^\s\d.)*•-])\t+/g, '$1, '))
    .map(line => normalizeName(line).replace(MESSAGE_SUFFIX, ''))
    .filter(line => line !== '');
  const senders = rawLines.flatMap(
    line => MESSAGE_PREFIX.exec(line)?.[1] ?? [],
  );
  // One-line replies from several people, such as "I'm in", list their senders.
  const isReplyList =
    senders.length === rawLines.length && new Set(senders).size > 1;
  return (isReplyList ? senders.map(sender => `- ${sender}`) : rawLines)
    .flatMap(line => line.replace(MESSAGE_PREFIX, '').split(INLINE_NUMBER))
    .map(parseLine);
}

function splitNames(text: string): string[] {
  return (
    text
      .split(SEPARATOR)
      // A full stop is kept after an initial: "Ana B."
      .map(name => name.replace(/(\p{L}{2})\.+$/u, '$1'))
      .map(name => name.replace(EDGE_PUNCTUATION, ''))
      .filter(name => LETTER.test(name))
  );
}

/** The text after a label such as "Players:", but not after the colon of a time or a link. */
function removeLabel(text: string): string {
  return text.replace(/^.*:(?![\d/])/, '');
}

/** A line with a marker is a player unless it is plainly a detail; any other line must look like a name. */
function isProse({text, hasMarker}: Line): boolean {
  const bareText = text.replace(NOTE, '');
  return hasMarker
    ? MARKED_DETAIL.test(bareText)
    : NOT_A_NAME.test(bareText) ||
        splitNames(bareText).some(
          name => name.split(' ').length > MAX_NAME_WORD_COUNT,
        );
}

/** The lines above the first marker are a title, unless they outnumber the lines with one. */
function countTitleLines(lines: Line[]): number {
  const firstMarkerIndex = lines.findIndex(line => line.hasMarker);
  const markerCount = lines.filter(line => line.hasMarker).length;
  return markerCount > firstMarkerIndex ? Math.max(0, firstMarkerIndex) : 0;
}

/** True if a blank line follows a first line of several words, and no other blank line follows. */
function hasDetachedTitle(text: string): boolean {
  const [first, second, ...others] = text
    .trim()
    .split(LINE_BREAK)
    .map(normalizeName);
  const {text: title, hasMarker} = parseLine(first);
  return (
    !hasMarker &&
    title.includes(' ') &&
    !SEPARATOR.test(title) &&
    second === '' &&
    others.length > 1 &&
    !others.includes('')
  );
}

function listEntries(listText: string): ListEntry[] {
  const lines = splitLines(listText);
  const titleLineCount = Math.max(
    countTitleLines(lines),
    lines.findIndex(line => COLUMN_HEADING.test(line.text)),
    Number(hasDetachedTitle(listText)),
  );
  const reserveIndex = lines.findIndex(line => RESERVE_HEADING.test(line.text));
  return lines.flatMap((line, lineIndex): ListEntry[] => {
    const body = line.text.replace(RESERVE_HEADING, '');
    const isLabelled = !line.hasMarker || body.endsWith(':');
    const text = (isLabelled ? removeLabel(body) : body).trim();
    if (
      lineIndex < titleLineCount ||
      line.isDetail ||
      isProse({...line, text})
    ) {
      return LETTER.test(text) ? [{name: text, exclusion: 'notName'}] : [];
    }
    const isReserve = reserveIndex > 0 && lineIndex >= reserveIndex;
    return splitNames(text).map(name => ({
      name,
      exclusion: isReserve ? 'reserve' : null,
    }));
  });
}

/** Drops a note such as "(paid)", unless it tells two players apart: "Ana (tall)", "Ana (left)". */
function removeNotes(entries: ListEntry[]): ListEntry[] {
  const getBareName = ({name}: ListEntry): string =>
    name.replace(NOTE, '') || name;
  const bareKeys = entries.map(entry => getNameKey(getBareName(entry)));
  return entries.map((entry, index) =>
    entry.exclusion !== 'notName' &&
    bareKeys.indexOf(bareKeys[index]) === bareKeys.lastIndexOf(bareKeys[index])
      ? {...entry, name: getBareName(entry)}
      : entry,
  );
}

/**
 * Reads the names in a list pasted from a group chat, for the user to confirm.
 * Returns null if `text` is longer than `MAX_PLAYER_LIST_LENGTH`.
 */
export function parsePlayerList(text: string): ListEntry[] | null {
  if (text.length > MAX_PLAYER_LIST_LENGTH) {
    return null;
  }
  const seenKeys = new Set<string>();
  return removeNotes(listEntries(text)).map(entry => {
    const nameKey = getNameKey(entry.name);
    if (entry.exclusion === 'notName') {
      return entry;
    }
    if (seenKeys.has(nameKey)) {
      return {...entry, exclusion: 'duplicate'};
    }
    seenKeys.add(nameKey);
    return findNameError(entry.name) ? {...entry, exclusion: 'tooLong'} : entry;
  });
}
