import fc from 'fast-check';

import {formatInviteLink, parseInviteLink} from './inviteLink';

const SERVER_URL = 'https://crews.example';
const invite = {
  crewId: '01'.repeat(16),
  crewKey: 'fb'.repeat(32),
  inviteToken: 'ff'.repeat(32),
};
const link = formatInviteLink(SERVER_URL, invite);
const [, fragment] = link.split('#');

const createHexArbitrary = byteCount =>
  fc
    .uint8Array({minLength: byteCount, maxLength: byteCount})
    .map(bytes => Buffer.from(bytes).toString('hex'));

test('every invite survives formatting and parsing', () => {
  const inviteArbitrary = fc.record({
    crewId: createHexArbitrary(16),
    crewKey: createHexArbitrary(32),
    inviteToken: createHexArbitrary(32),
  });
  fc.assert(
    fc.property(inviteArbitrary, expectedInvite => {
      expect(
        parseInviteLink(formatInviteLink(SERVER_URL, expectedInvite)),
      ).toEqual({
        status: 'valid',
        serverUrl: SERVER_URL,
        invite: expectedInvite,
      });
    }),
    {seed: 1},
  );
});

test.each([
  ['inside a message', `Join us!\n(${link}). See you`, SERVER_URL],
  ['after another link', `https://club.example/join and ${link}`, SERVER_URL],
  ['with a capitalized scheme', link.replace('https', 'Https'), SERVER_URL],
  [
    'with a tracking query',
    `${SERVER_URL}/join?ref=chat#${fragment}`,
    SERVER_URL,
  ],
  ['with an escaped #', link.replace('#', '%23'), SERVER_URL],
  [
    'with a port',
    `http://127.0.0.1:8091/join#${fragment}`,
    'http://127.0.0.1:8091',
  ],
  ['with the custom scheme', `rallycall://join#${fragment}`, null],
  ['with the custom scheme and a slash', `rallycall://join/#${fragment}`, null],
])('a link %s is valid', (_title, text, serverUrl) => {
  expect(parseInviteLink(text)).toEqual({status: 'valid', serverUrl, invite});
});

test.each([link.slice(0, -1), `${link.slice(0, -1)}B`, `${SERVER_URL}/join`])(
  '%s is damaged',
  text => {
    expect(parseInviteLink(text)).toEqual({status: 'damaged'});
  },
);

test.each([
  '',
  'see you at 8',
  `${SERVER_URL}/joined#${fragment}`,
  'rallycall://display#1',
])('"%s" is not an invite', text => {
  expect(parseInviteLink(text)).toEqual({status: 'notInvite'});
});
