import {addDays} from 'date-fns/addDays';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';

import {appendAction, createMatch, type Match} from 'features/matches';
import {createSetupFromDraft, type MatchDraft} from 'features/players';
import {
  findResultError,
  getSetsToWin,
  isSuperTiebreakSet,
  type MatchRules,
  type ResultError,
  type SetScore,
  type Team,
  type TeamScore,
} from 'features/scoring';

/** The typed text of each team's field. */
export type ScoreText = Record<Team, string>;

export type SetEntry = {score: ScoreText; tiebreakPoints: ScoreText};

export type EntryError =
  | ResultError
  | {type: 'invalidNumber' | 'impossibleTiebreak'; setIndex: number};

export type EnteredResult = {
  draft: MatchDraft;
  sets: SetScore[];
  /** Any time on the day of the match. */
  dayMs: number;
};

export const EMPTY_SET_ENTRY: SetEntry = {
  score: {A: '', B: ''},
  tiebreakPoints: {A: '', B: ''},
};

export function getMaxSetCount(rules: MatchRules): number {
  return 2 * getSetsToWin(rules) - 1;
}

export function isSuperTiebreakIndex(
  rules: MatchRules,
  setIndex: number,
): boolean {
  return rules.sport === 'padel' && isSuperTiebreakSet(rules, setIndex);
}

export function isScoreTextEmpty(text: ScoreText): boolean {
  return text.A.trim() === '' && text.B.trim() === '';
}

/** Accepts surrounding spaces and full-width digits. */
function parseCount(text: string): number | null {
  const digits = text.normalize('NFKC').trim();
  return /^\d{1,2}$/.test(digits) ? Number(digits) : null;
}

function parseScoreText(text: ScoreText): TeamScore | null {
  const A = parseCount(text.A);
  const B = parseCount(text.B);
  return A === null || B === null ? null : {A, B};
}

/** True when the games of `entry` are those of a set that a tie-break decided. */
export function hasTiebreak(
  rules: MatchRules,
  entry: SetEntry,
  setIndex: number,
): boolean {
  const score = parseScoreText(entry.score);
  return (
    rules.sport === 'padel' &&
    !isSuperTiebreakSet(rules, setIndex) &&
    score !== null &&
    Math.min(score.A, score.B) === rules.tiebreakAt &&
    Math.max(score.A, score.B) === rules.tiebreakAt + 1
  );
}

function parseSetEntry(
  rules: MatchRules,
  entry: SetEntry,
  setIndex: number,
): SetScore | null {
  const score = parseScoreText(entry.score);
  if (!score) {
    return null;
  }
  if (isSuperTiebreakIndex(rules, setIndex)) {
    return {score, isSuperTiebreak: true};
  }
  if (
    !hasTiebreak(rules, entry, setIndex) ||
    isScoreTextEmpty(entry.tiebreakPoints)
  ) {
    return {score};
  }
  const tiebreakPoints = parseScoreText(entry.tiebreakPoints);
  return tiebreakPoints && {score, tiebreakPoints};
}

/** Ignores empty entries after the last filled one, and entries that `rules` has no set for. */
export function parseResultEntry(
  rules: MatchRules,
  allEntries: readonly SetEntry[],
): {sets: SetScore[]} | {error: EntryError} {
  const entries = allEntries.slice(0, getMaxSetCount(rules));
  while (
    entries.length > 1 &&
    isScoreTextEmpty(entries[entries.length - 1].score)
  ) {
    entries.pop();
  }
  const sets: SetScore[] = [];
  for (const [setIndex, entry] of entries.entries()) {
    const set = parseSetEntry(rules, entry, setIndex);
    if (!set) {
      return {error: {type: 'invalidNumber', setIndex}};
    }
    sets.push(set);
  }
  const error = findResultError(rules, sets);
  // A set has `tiebreakPoints` only when its games are legal, so they caused the error.
  if (error?.type === 'impossibleSet' && sets[error.setIndex].tiebreakPoints) {
    return {error: {type: 'impossibleTiebreak', setIndex: error.setIndex}};
  }
  return error ? {error} : {sets};
}

/** The match gets the time of day of `nowMs`, so that results of one day keep their entry order. */
export function createEnteredMatch(
  id: string,
  {draft, sets, dayMs}: EnteredResult,
  nowMs: number,
): Match {
  const dayOffset = differenceInCalendarDays(dayMs, nowMs);
  const startedAt = addDays(nowMs, dayOffset).getTime();
  const match = appendAction(
    createMatch({
      id,
      setup: createSetupFromDraft(draft, id),
      courtId: draft.courtId,
      source: 'manual',
      startedAt,
    }),
    {type: 'enterResult', sets},
    startedAt,
  );
  if (match.status !== 'finished') {
    throw new Error(`sets is not a final score: ${JSON.stringify(sets)}`);
  }
  return match;
}
