import {linkPlayer, suggestPlayerLinks} from './sharedResults';

const crew = {
  myRef: 'maya-ref',
  members: [
    {authorRef: 'maya-ref', name: 'Maya', status: 'active'},
    {authorRef: 'leo-ref', name: 'Leo', status: 'active'},
    {authorRef: 'ana-ref-1', name: 'Ana', status: 'active'},
    {authorRef: 'ana-ref-2', name: 'Ana', status: 'active'},
    {authorRef: 'tom-ref', name: 'Tom', status: 'left'},
  ],
};

/** Each player's id is also their name. */
function suggestLinks(playerIds, earlierLinks = {}) {
  return suggestPlayerLinks(playerIds, crew, earlierLinks, id => id);
}

test('links the user, and a member with a player’s name in any case', () => {
  expect(suggestLinks(['me', 'leo'])).toEqual({me: 'maya-ref', leo: 'leo-ref'});
});

test('links nobody for an ambiguous name or a former member', () => {
  expect(suggestLinks(['Ana', 'Tom'])).toEqual({Ana: null, Tom: null});
});

test('an earlier choice wins over an equal name', () => {
  expect(suggestLinks(['Leo', 'Leonardo'], {Leonardo: 'leo-ref'})).toEqual({
    Leo: null,
    Leonardo: 'leo-ref',
  });
});

test('an earlier choice of no member is kept', () => {
  expect(suggestLinks(['Leo'], {Leo: null})).toEqual({Leo: null});
});

test('linking a member to a second player unlinks the first', () => {
  expect(
    linkPlayer({first: 'leo-ref', other: null}, 'second', 'leo-ref'),
  ).toEqual({
    other: null,
    second: 'leo-ref',
  });
});
