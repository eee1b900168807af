import type {Match} from 'features/matches';

const REOPEN_TIMEOUT_MS = 60 * 60_000;

/** True when the Match Summary may undo the match point of `match`, or resume it. */
export function canReopenMatch(
  match: Match,
  context: {isLatest: boolean; hasLiveMatch: boolean; nowMs: number},
): boolean {
  return (
    context.isLatest &&
    !context.hasLiveMatch &&
    match.source !== 'manual' &&
    match.endedAt !== null &&
    context.nowMs - match.endedAt <= REOPEN_TIMEOUT_MS
  );
}
