import {buildPlayer} from 'test/builders/database';
import {buildMatch} from 'test/builders/matches';

import {parseEntry, serializeEntry} from '.';

const VERSION = {revision: 1, deviceId: 'phone'};
const RALLY = {type: 'rally', winner: 'A', timestampMs: 9000};

function buildMatchEntry(overrides) {
  return {
    type: 'match',
    id: 'match-1',
    version: VERSION,
    lineupVersion: VERSION,
    value: {...buildMatch(), status: 'abandoned', ...overrides},
  };
}

function buildPlayerEntry(id, value) {
  return {type: 'player', id, version: VERSION, value};
}

test('every kind of action survives encoding, even when the clock went back', () => {
  const entry = buildMatchEntry({
    actions: [
      RALLY,
      {type: 'correctScore', points: {A: 2, B: 1}, timestampMs: 4000},
      {type: 'correctServer', team: 'B', playerIndex: 1, timestampMs: 5000},
      {type: 'enterResult', sets: [{score: {A: 6, B: 4}}], timestampMs: 5000},
    ],
  });
  expect(parseEntry(JSON.parse(serializeEntry(entry)))).toEqual(entry);
});

test('encoding drops health values that were attached to a match', () => {
  const entry = buildMatchEntry({
    calories: 410,
    actions: [{...RALLY, hrBpm: 171}],
  });
  expect(serializeEntry(entry)).not.toMatch(/calories|410|hrBpm|171/);
});

test('an encoded entry is ASCII', () => {
  const entry = buildPlayerEntry('ines', buildPlayer('ines', 'Inés 🎾'));
  expect(serializeEntry(entry)).toContain('In\\u00e9s \\ud83c\\udfbe');
});

test('a live match is not a valid entry', () => {
  expect(parseEntry(buildMatchEntry({status: 'live'}))).toBeNull();
});

test('a deletion of the user is not a valid entry', () => {
  expect(parseEntry(buildPlayerEntry('me', null))).toBeNull();
});
