import {z} from 'zod';

import {decryptJson, encryptJson, type CipherContext} from './encryption';

const context: CipherContext = {
  crew: {id: 'crew', key: 'ab'.repeat(32)},
  purpose: 'post',
  authorRef: 'author',
  clientId: 'client',
};
const nonce = new Uint8Array(24).fill(7);
const ciphertext = encryptJson(context, '¡Vamos! 🎾', nonce);

test('decrypts in the context in which it was encrypted', () => {
  expect(decryptJson(context, ciphertext, z.string())).toBe('¡Vamos! 🎾');
});

test('encrypts text that ends in half an emoji', () => {
  const encrypted = encryptJson(context, 'cut \ud83c', nonce);
  expect(decryptJson(context, encrypted, z.string())).toBe('cut \ud83c');
});

test.each<[string, Partial<CipherContext>]>([
  ['key', {crew: {id: 'crew', key: 'cd'.repeat(32)}}],
  ['crew', {crew: {...context.crew, id: 'other'}}],
  ['purpose', {purpose: 'report'}],
  ['author', {authorRef: 'other'}],
  ['client id', {clientId: 'other'}],
])('does not decrypt with another %s', (_field, changes) => {
  expect(
    decryptJson({...context, ...changes}, ciphertext, z.string()),
  ).toBeNull();
});

test('does not decrypt after a change to any byte', () => {
  const bytes = Buffer.from(ciphertext, 'base64');
  const results = [...bytes.keys()].map(index => {
    const changed = Buffer.from(bytes);
    changed[index] = (changed[index] + 1) % 256;
    return decryptJson(context, changed.toString('base64'), z.string());
  });
  expect(new Set(results)).toEqual(new Set([null]));
});

test('rejects an authentic value of the wrong shape', () => {
  expect(decryptJson(context, ciphertext, z.number())).toBeNull();
});
