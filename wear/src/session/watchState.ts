import {getMatchState, type Match} from 'features/matches';
import {
  EMPTY_WATCH_SESSION,
  type PhoneMessage,
  type WatchSession,
} from 'features/watch';
import type {HapticPattern} from 'services/haptics';

import type {Reading} from '../services';

export type Notice = 'takenOver' | 'deleted' | 'saveFailed' | 'loadFailed';

export type WatchState = {
  isLoaded: boolean;
  session: WatchSession;
  /** A match whose undo period is over. Its summary stays until the user leaves it. */
  closedMatch: Match | null;
  notice: Notice | null;
  reading: Reading;
  isPhoneReachable: boolean;
  /** True while the phone app uses another protocol version. */
  isIncompatible: boolean;
  /** The time of the last tick. */
  nowMs: number;
};

export const EMPTY_READING: Reading = {
  bpm: null,
  averageBpm: null,
  calories: null,
};

export function createInitialState(nowMs: number): WatchState {
  return {
    isLoaded: false,
    session: EMPTY_WATCH_SESSION,
    closedMatch: null,
    notice: null,
    reading: EMPTY_READING,
    isPhoneReachable: false,
    isIncompatible: false,
    nowMs,
  };
}

export function getRallyPattern({openMatch}: WatchSession): HapticPattern {
  const outcome = openMatch && getMatchState(openMatch.match).lastOutcome;
  if (outcome === 'set' || outcome === 'match') {
    return 'set';
  }
  return outcome === 'game' ? 'game' : 'point';
}

/** Explains why `message` closes the open match of `session`, if it does. */
export function findReceiptNotice(
  {openMatch}: WatchSession,
  message: PhoneMessage,
): Notice | null {
  if (
    message.type !== 'receipt' ||
    message.matchId !== openMatch?.match.id ||
    message.status === 'open'
  ) {
    return null;
  }
  return message.status === 'takenOver' ? 'takenOver' : 'deleted';
}
