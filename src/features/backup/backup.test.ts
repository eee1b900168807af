import {serializeEntry} from 'features/sync';
import {buildPlayer} from 'test/builders/database';

import {escapeCsvName, parseBackup, serializeBackup} from '.';

const ENTRY = {
  type: 'player',
  id: 'ines',
  version: {revision: 1, deviceId: 'phone'},
  value: buildPlayer('ines', 'Inés'),
};
const TEXT = serializeBackup(5, [serializeEntry(ENTRY)], []);

test.each([
  ['as saved', TEXT],
  ['with a byte order mark', `\ufeff${TEXT}`],
  ['with Windows line endings', TEXT.replace(/\n/g, '\r\n')],
  ['reformatted', JSON.stringify(JSON.parse(TEXT), null, 2)],
])('a backup %s is read', (_description, text) => {
  expect(parseBackup(text)).toEqual({
    backup: {createdAt: 5, entries: [ENTRY], health: []},
  });
});

test.each([
  ['empty', ' \n'],
  ['foreign', 'Date,Time,Sport\r\n'],
  ['foreign', '{"version":1,"entries":[]}'],
  ['foreign', 'null'],
  ['truncated', TEXT.slice(0, -10)],
  ['damaged', TEXT.replace('"version":1', '"version":"1"')],
  ['newerVersion', TEXT.replace('"version":1', '"version":2')],
  ['damaged', TEXT.replace('"isRemoved":false', '"isRemoved":"no"')],
  ['damaged', TEXT.replace('"id":"ines"', '"id":"leo"')],
  [
    'damaged',
    serializeBackup(5, [serializeEntry({...ENTRY, value: null})], []),
  ],
])('refusal %s, case %#', (refusal, text) => {
  expect(parseBackup(text)).toEqual({refusal});
});

test.each([
  '=1+1',
  '+34 600',
  '-Ana',
  '@leo',
  '007',
  '1-2',
  '1e5',
  'May 5',
  'TRUE',
])('the CSV name %s gets an apostrophe', name => {
  expect(escapeCsvName(name)).toBe(`'${name}`);
});

test.each(['Ana', 'May', 'Court 1', '3 Cantos Club', 'Jean-Luc', 'e'])(
  'the CSV name %s is unchanged',
  name => {
    expect(escapeCsvName(name)).toBe(name);
  },
);
