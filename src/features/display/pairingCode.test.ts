import {
  findLinkCode,
  formatDisplayLink,
  formatPairingCode,
  parsePairingCode,
} from '.';

const ADDRESS = {host: '192.168.1.20', port: 49152, token: '01ab0f'};
const CODE = formatPairingCode(ADDRESS);

test('formats a code as four groups of four characters', () => {
  expect(CODE).toBe('R2M0-2560-000T-P3W4');
});

test.each([
  ['as shown', CODE],
  ['in lower case', CODE.toLowerCase()],
  ['without hyphens', CODE.replace(/-/g, '')],
  ['with spaces and typographic dashes', ` ${CODE.replace(/-/g, ' – ')}\n`],
  ['with the letter O for zero', CODE.replace(/0/g, 'O')],
  ['as a link', formatDisplayLink(CODE)],
])('parses a code %s', (_name, text) => {
  expect(parsePairingCode(text)).toEqual({address: ADDRESS});
});

test.each(['', CODE.slice(0, -1), `${CODE}7`])(
  'rejects the length of "%s"',
  text => {
    expect(parsePairingCode(text)).toEqual({error: 'length'});
  },
);

test('rejects every code with one wrong character', () => {
  const characters = CODE.replace(/-/g, '');
  const typos = [...characters].flatMap((original, index) =>
    [...'0123456789ABCDEFGHJKMNPQRSTUVWXYZ']
      .filter(character => character !== original)
      .map(
        character =>
          characters.slice(0, index) + character + characters.slice(index + 1),
      ),
  );

  expect(typos.map(parsePairingCode)).toEqual(
    Array(512).fill({error: 'mistyped'}),
  );
});

test.each(['203.0.113.5', '172.32.0.1', '127.0.0.1'])(
  'rejects a code for the host %s',
  host => {
    expect(parsePairingCode(formatPairingCode({...ADDRESS, host}))).toEqual({
      error: 'notLocal',
    });
  },
);

test.each([
  ['rallycall://display?code=AB-CD', 'AB-CD'],
  ['RALLYCALL://display/?source=qr&code=AB', 'AB'],
  ['rallycall://display', ''],
  ['rallycall://displays?code=AB', null],
  ['rallycall://join?code=AB', null],
])('finds the code of %s', (url, code) => {
  expect(findLinkCode(url)).toBe(code);
});
