import {DEFAULT_MATCH_DRAFT} from 'features/players';
import {buildMatch, MATCH_START} from 'test/builders/matches';

import {
  applyPhoneMessage,
  changeWatchDraft,
  discardOpenMatch,
  EMPTY_WATCH_SESSION,
  endWatchMatch,
  recordWatchRally,
  startWatchMatch,
  undoWatchAction,
  type PhoneMessage,
} from '.';

const HANDOVER: PhoneMessage = {
  type: 'handover',
  match: buildMatch({id: 'handed-over', source: 'watch'}),
  playerNames: {},
};

function buildSettingsMessage(draftChanges = {}): PhoneMessage {
  return {
    type: 'settings',
    settings: {
      language: 'en',
      wrist: {watchArm: 'left', isRacketArm: false},
      draft: {...DEFAULT_MATCH_DRAFT, ...draftChanges},
      playerNames: {},
    },
  };
}

const started = startWatchMatch(EMPTY_WATCH_SESSION, 'm1', MATCH_START);
const afterRally = recordWatchRally(started, 'A', MATCH_START + 9000);

test('an undo increases the revision', () => {
  expect(undoWatchAction(afterRally).openMatch).toMatchObject({
    revision: 3,
    match: {actions: []},
  });
});

test('a second tap on one half 150 ms later changes nothing', () => {
  expect(recordWatchRally(afterRally, 'A', MATCH_START + 9150)).toBe(
    afterRally,
  );
});

test('undoing an early end keeps the last rally', () => {
  const ended = endWatchMatch(afterRally, MATCH_START + 20_000);

  expect(undoWatchAction(ended).openMatch?.match).toEqual(
    afterRally.openMatch?.match,
  );
});

test('a handover does not replace a live match', () => {
  expect(applyPhoneMessage(afterRally, HANDOVER)).toBe(afterRally);
});

test('a handover moves an ended match to the outbox', () => {
  const ended = endWatchMatch(afterRally, MATCH_START + 20_000);

  expect(applyPhoneMessage(ended, HANDOVER)).toMatchObject({
    openMatch: {match: {id: 'handed-over'}},
    outbox: [{type: 'result', match: {id: 'm1'}}],
  });
});

test('a repeated handover does not reopen a discarded match', () => {
  const discarded = discardOpenMatch(
    applyPhoneMessage(EMPTY_WATCH_SESSION, HANDOVER),
  );

  expect(applyPhoneMessage(discarded, HANDOVER).openMatch).toBeNull();
});

test('a match started on the watch does not assume the last court', () => {
  const session = applyPhoneMessage(
    EMPTY_WATCH_SESSION,
    buildSettingsMessage({courtId: 'riverside'}),
  );

  expect(
    startWatchMatch(session, 'm1', MATCH_START).openMatch?.match.courtId,
  ).toBeNull();
});

describe('a sport chosen on the watch', () => {
  const session = changeWatchDraft(
    applyPhoneMessage(EMPTY_WATCH_SESSION, buildSettingsMessage()),
    {...DEFAULT_MATCH_DRAFT, sport: 'pickleball'},
  );

  test('survives repeated settings', () => {
    const {draft} = applyPhoneMessage(session, buildSettingsMessage());

    expect(draft.sport).toBe('pickleball');
  });

  test('is replaced when the draft changes on the phone', () => {
    const message = buildSettingsMessage({format: 'singles'});

    expect(applyPhoneMessage(session, message).draft.sport).toBe('padel');
  });
});
