import {DEFAULT_MATCH_DRAFT, type MatchDraft} from 'features/players';
import type {Team} from 'features/scoring';
import {
  applyPhoneMessage,
  changeWatchDraft,
  closeEndedMatch,
  discardOpenMatch,
  EMPTY_WATCH_SESSION,
  encodeMessage,
  endWatchMatch,
  recordWatchRally,
  startWatchMatch,
  undoWatchAction,
  type PhoneMessage,
  type Receipt,
  type WatchSession,
} from 'features/watch';
import {
  buildMatch,
  buildPickleballSetup,
  MATCH_START,
} from 'test/builders/matches';

type Command =
  | {type: 'start'; matchId: string}
  | {type: 'rally'; winner: Team}
  | {type: 'changeDraft'; draft: MatchDraft}
  | {type: 'receive'; message: PhoneMessage}
  | {type: 'undo' | 'end' | 'close' | 'discard'};

/** Two rallies in a row for one team are a double tap; with a command between them, they are not. */
const STEP_INTERVAL_MS = 300;

const PHONE_DRAFT: MatchDraft = {
  ...DEFAULT_MATCH_DRAFT,
  lineup: {A: ['me', 'player-1'], B: [null, 'player-2']},
  firstServingTeam: 'B',
  firstServerIndexes: {A: 1, B: 0},
  courtId: 'court-1',
};

function createSettings(draft: MatchDraft): Command {
  const settings = {
    language: 'es',
    wrist: {watchArm: 'right', isRacketArm: true},
    draft,
    playerNames: {'player-1': 'Inés "🎾"'},
  } as const;
  return {type: 'receive', message: {type: 'settings', settings}};
}

/** The match is one rally from its end. */
function createHandover(id: string): Command {
  const match = buildMatch({
    id,
    source: 'watch',
    setup: buildPickleballSetup(),
  });
  match.actions = [
    {type: 'correctScore', points: {A: 10, B: 0}, timestampMs: MATCH_START},
  ];
  return {type: 'receive', message: {type: 'handover', match, playerNames: {}}};
}

function createReceipt(
  matchId: string,
  status: Receipt['status'],
  revision = 1,
): Command {
  const message = {type: 'receipt', matchId, status, revision} as const;
  return {type: 'receive', message};
}

const SCENARIOS: Record<string, Command[]> = {
  'a match that starts on the watch': [
    {type: 'rally', winner: 'A'},
    {type: 'start', matchId: 'match-1'},
    {type: 'undo'},
    {type: 'rally', winner: 'A'},
    {type: 'rally', winner: 'A'},
    {type: 'start', matchId: 'match-2'},
    {type: 'close'},
    createReceipt('match-1', 'open', 2),
    createReceipt('match-1', 'open', 1),
    {type: 'receive', message: {type: 'snapshotRequest'}},
    {type: 'end'},
    {type: 'undo'},
    {type: 'end'},
    {type: 'close'},
    createReceipt('match-1', 'open', 5),
    createReceipt('match-1', 'closed', 5),
  ],
  'settings and the draft': [
    createSettings(PHONE_DRAFT),
    {type: 'start', matchId: 'match-1'},
    {type: 'discard'},
    {
      type: 'changeDraft',
      draft: {...PHONE_DRAFT, sport: 'pickleball', format: 'singles'},
    },
    createSettings(PHONE_DRAFT),
    {type: 'start', matchId: 'match-2'},
    createSettings(DEFAULT_MATCH_DRAFT),
  ],
  'handovers and an undone match point': [
    createHandover('match-1'),
    createHandover('match-2'),
    {type: 'rally', winner: 'A'},
    createHandover('match-1'),
    {type: 'undo'},
    {type: 'rally', winner: 'A'},
    createHandover('match-2'),
    createReceipt('match-2', 'takenOver'),
    createHandover('match-1'),
    createHandover('match-3'),
    createReceipt('match-3', 'closed'),
    createReceipt('match-1', 'closed'),
  ],
};

function applyCommand(
  session: WatchSession,
  command: Command,
  timestampMs: number,
): WatchSession {
  switch (command.type) {
    case 'start':
      return startWatchMatch(session, command.matchId, timestampMs);
    case 'rally':
      return recordWatchRally(session, command.winner, timestampMs);
    case 'changeDraft':
      return changeWatchDraft(session, command.draft);
    case 'receive':
      return applyPhoneMessage(session, command.message);
    case 'undo':
      return undoWatchAction(session);
    case 'end':
      return endWatchMatch(session, timestampMs);
    case 'close':
      return closeEndedMatch(session);
    case 'discard':
      return discardOpenMatch(session);
  }
}

function getChangedProperties(
  previous: WatchSession,
  next: WatchSession,
): Partial<WatchSession> {
  return Object.fromEntries(
    Object.entries(next).filter(
      ([key, value]) => value !== previous[key as keyof WatchSession],
    ),
  );
}

/** A phone message appears as its frame, so that the Swift tests also decode it. */
export function createSessionVectors(): object[] {
  return Object.entries(SCENARIOS).map(([name, commands]) => {
    let session = EMPTY_WATCH_SESSION;
    const steps = commands.map((command, index) => {
      const timestampMs = MATCH_START + index * STEP_INTERVAL_MS;
      const previous = session;
      session = applyCommand(session, command, timestampMs);
      return {
        ...(command.type === 'receive'
          ? {type: command.type, frame: encodeMessage(command.message)[0].text}
          : command),
        timestampMs,
        expectedChanges: getChangedProperties(previous, session),
      };
    });
    return {name, initialSession: EMPTY_WATCH_SESSION, steps};
  });
}
