import {parseServerUrl} from './serverUrl';

test.each([
  ['https://crews.example.com', 'https://crews.example.com'],
  [' https://crews.example.com:8443/ ', 'https://crews.example.com:8443'],
  ['http://crews.example.com', null],
  ['crews.example.com', null],
  ['', null],
  [undefined, null],
])('a release build reads %j as %j', (text, expected) => {
  expect(parseServerUrl(text, {isHttpAllowed: false})).toBe(expected);
});

test('a debug build accepts HTTP', () => {
  expect(parseServerUrl('http://localhost:8091', {isHttpAllowed: true})).toBe(
    'http://localhost:8091',
  );
});
