import {splitWebLinks} from './webLinks';

test('leaves the punctuation after an address out of the link', () => {
  expect(splitWebLinks('Book (https://club.example/a?b=1).')).toEqual([
    {text: 'Book (', isLink: false},
    {text: 'https://club.example/a?b=1', isLink: true},
    {text: ').', isLink: false},
  ]);
});

test.each(['tel:112', 'rallycall://display', 'https://'])(
  'keeps %s as text',
  text => {
    expect(splitWebLinks(text)).toEqual([{text, isLink: false}]);
  },
);
