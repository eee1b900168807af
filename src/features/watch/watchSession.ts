import {z} from 'zod';

import {
  abandonMatch,
  appendAction,
  createMatch,
  isDoubleTap,
  matchSchema,
  recordIdSchema,
  undoLastAction,
  type Match,
} from 'features/matches';
import {
  createSetupFromDraft,
  DEFAULT_MATCH_DRAFT,
  type MatchDraft,
} from 'features/players';
import type {Team} from 'features/scoring';

import {
  matchDraftSchema,
  phoneSettingsSchema,
  playerNamesSchema,
  revisionSchema,
  type PhoneMessage,
  type PhoneSettings,
  type PlayerNames,
  type Receipt,
} from './messages';

/** How long an ended match stays open, so that a wrong last tap can be undone. */
export const UNDO_PERIOD_MS = 90_000;

const MAX_CLOSED_MATCH_ID_COUNT = 50;

const openMatchSchema = z.object({
  match: matchSchema,
  playerNames: playerNamesSchema,
  /** Increases with every change, including an undo. */
  revision: revisionSchema,
  confirmedRevision: revisionSchema,
});

const outboxEntrySchema = z.object({
  type: z.enum(['result', 'discard']),
  match: matchSchema,
  revision: revisionSchema,
});

/** Everything that the watch stores, except the measurements. */
export const watchSessionSchema = z.object({
  settings: phoneSettingsSchema.nullable(),
  /** The choices for the next match that starts on the watch. */
  draft: matchDraftSchema,
  openMatch: openMatchSchema.nullable(),
  /** Closed matches that the phone has not confirmed, oldest first. */
  outbox: z.array(outboxEntrySchema),
  /** A late handover must not open one of these again. */
  closedMatchIds: z.array(recordIdSchema),
});

export type OpenMatch = z.infer<typeof openMatchSchema>;
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;
export type WatchSession = z.infer<typeof watchSessionSchema>;

export const EMPTY_WATCH_SESSION: WatchSession = {
  settings: null,
  draft: DEFAULT_MATCH_DRAFT,
  openMatch: null,
  outbox: [],
  closedMatchIds: [],
};

// Each function below returns `session` itself when it changes nothing.

/** Moves the open match to the outbox; with a null `type`, drops it. */
function closeOpenMatch(
  session: WatchSession,
  type: OutboxEntry['type'] | null,
): WatchSession {
  if (!session.openMatch) {
    return session;
  }
  const {match, revision} = session.openMatch;
  return {
    ...session,
    openMatch: null,
    outbox: type
      ? [...session.outbox, {type, match, revision}]
      : session.outbox,
    closedMatchIds: [...session.closedMatchIds, match.id].slice(
      -MAX_CLOSED_MATCH_ID_COUNT,
    ),
  };
}

export function closeEndedMatch(session: WatchSession): WatchSession {
  return session.openMatch?.match.status === 'live'
    ? session
    : closeOpenMatch(session, 'result');
}

export function discardOpenMatch(session: WatchSession): WatchSession {
  return closeOpenMatch(session, 'discard');
}

/** A live match is never replaced. An ended one is closed first. */
function openNewMatch(
  session: WatchSession,
  match: Match,
  playerNames: PlayerNames,
): WatchSession {
  if (session.openMatch?.match.status === 'live') {
    return session;
  }
  return {
    ...closeEndedMatch(session),
    openMatch: {match, playerNames, revision: 1, confirmedRevision: 0},
  };
}

export function startWatchMatch(
  session: WatchSession,
  matchId: string,
  timestampMs: number,
): WatchSession {
  const match = createMatch({
    id: matchId,
    setup: createSetupFromDraft(session.draft, matchId),
    // The watch shows no court, so it must not assume the last one.
    courtId: null,
    source: 'watch',
    startedAt: timestampMs,
  });
  return openNewMatch(session, match, session.settings?.playerNames ?? {});
}

export function changeWatchDraft(
  session: WatchSession,
  draft: MatchDraft,
): WatchSession {
  return {...session, draft};
}

function changeOpenMatch(
  session: WatchSession,
  getNextMatch: (match: Match) => Match,
): WatchSession {
  const {openMatch} = session;
  if (!openMatch) {
    return session;
  }
  const match = getNextMatch(openMatch.match);
  const revision = openMatch.revision + 1;
  return match === openMatch.match
    ? session
    : {...session, openMatch: {...openMatch, match, revision}};
}

export function recordWatchRally(
  session: WatchSession,
  winner: Team,
  timestampMs: number,
): WatchSession {
  return changeOpenMatch(session, match =>
    isDoubleTap(match, winner, timestampMs)
      ? match
      : appendAction(match, {type: 'rally', winner}, timestampMs),
  );
}

/** Removes the last rally, including a match point. A match that was ended early resumes unchanged. */
export function undoWatchAction(session: WatchSession): WatchSession {
  return changeOpenMatch(session, match =>
    match.status === 'abandoned'
      ? {...match, status: 'live', endedAt: null}
      : undoLastAction(match),
  );
}

export function endWatchMatch(
  session: WatchSession,
  timestampMs: number,
): WatchSession {
  return changeOpenMatch(session, match => abandonMatch(match, timestampMs));
}

/** Choices made on the watch last until the phone's draft changes. */
function applySettings(
  session: WatchSession,
  settings: PhoneSettings,
): WatchSession {
  const isSameDraft =
    JSON.stringify(settings.draft) === JSON.stringify(session.settings?.draft);
  return {
    ...session,
    settings,
    draft: isSameDraft ? session.draft : settings.draft,
  };
}

function applyReceipt(
  session: WatchSession,
  {matchId, revision, status}: Receipt,
): WatchSession {
  const {openMatch, outbox} = session;
  if (openMatch?.match.id !== matchId) {
    const remaining = outbox.filter(({match}) => match.id !== matchId);
    return status === 'closed' && remaining.length < outbox.length
      ? {...session, outbox: remaining}
      : session;
  }
  if (status !== 'open') {
    return closeOpenMatch(session, status === 'takenOver' ? 'result' : null);
  }
  return revision > openMatch.confirmedRevision
    ? {...session, openMatch: {...openMatch, confirmedRevision: revision}}
    : session;
}

export function applyPhoneMessage(
  session: WatchSession,
  message: PhoneMessage,
): WatchSession {
  switch (message.type) {
    case 'settings':
      return applySettings(session, message.settings);
    case 'handover': {
      const {match, playerNames} = message;
      const isKnown =
        match.id === session.openMatch?.match.id ||
        session.closedMatchIds.includes(match.id);
      return isKnown ? session : openNewMatch(session, match, playerNames);
    }
    case 'receipt':
      return applyReceipt(session, message);
    case 'snapshotRequest':
      return session;
  }
}
