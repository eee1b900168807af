import {parsePlayerList} from './playerList';

const NAMES = ['Maya', 'Leo', 'Inés', 'Tom'];

function listNames(text: string, exclusion: string | null = null) {
  return parsePlayerList(text)
    ?.filter(entry => entry.exclusion === exclusion)
    .map(entry => entry.name);
}

test.each([
  ['lines', 'Maya\nLeo\nInés\nTom'],
  [
    'blank lines and CRLF',
    '\ufeffMaya \r\n\r\n  Leo\r\n\r\nIne\u0301s\r\nTom\r\n',
  ],
  ['commas', 'Maya, Leo,Inés, Tom.'],
  ['a sentence', 'Maya, Leo, Inés and Tom'],
  ['a Spanish sentence', 'Jugadores: Maya, Leo, Inés y Tom'],
  ['semicolons and tabs', 'Maya; Leo\tInés | Tom'],
  ['pairs', 'Maya & Leo vs Inés / Tom'],
  ['numbers in any style', '1. Maya\n2) Leo\n3-Inés\n#4 Tom'],
  ['numbers without a space', '1.Maya\n2Leo\n3º Inés\n04 - Tom'],
  ['numbers on one line', 'Tonight 1. Maya 2. Leo 3. Inés 4. Tom'],
  ['empty numbers', '1. Maya\n2. Leo\n3. Inés\n4. Tom\n5.\n6. 🎾\n7'],
  ['keycap numbers', '1️⃣ Maya\n2️⃣Leo\n🔟 Inés\n1️⃣1️⃣ Tom'],
  [
    'the word joiners of a WhatsApp list',
    '1.\u2060 \u2060Maya\n2.\u2060 \u2060Leo\n•\u2060  \u2060Inés\n•\u2060  \u2060Tom',
  ],
  ['monospaced text', '```text\nMaya\nLeo\nInés\nTom```'],
  ['rows above a heading', 'Riverside\nSpring\nName\nMaya\nLeo\nInés\nTom'],
  ['bullets', '- Maya\n• Leo\n* Inés\n[x] Tom'],
  ['emoji', '🎾Maya ✅\n🙋🏽‍♂️ Leo\n▪️ Inés 🇪🇸\nTom ❤️'],
  ['emoji between names', 'Maya 🎾 Leo\nInés 🆚 Tom'],
  ['bold text and mentions', '*Maya*\n_Leo_\n@\u2068Inés\u2069\n@~Tom'],
  ['notes', '1. Maya (paid, cash)\n2. Leo - late\n3. Inés (20:30)\n4. Tom +1'],
  [
    'a title above numbers',
    'Riverside Regulars\n\n1. Maya\n2. Leo\n3. Inés\n4. Tom',
  ],
  [
    'a title above lines',
    '🎾 *Thursday Americano* 🎾\n8 pm, £6 each\nMaya\nLeo\nInés\nTom',
  ],
  [
    'a title set off by a blank line',
    'Riverside Regulars\n\nMaya\nLeo\nInés\nTom',
  ],
  [
    'a closing line',
    '1. Maya\n2. Leo\n3. Inés\n4. Tom\nWho brings balls?\nhttps://club.example/book',
  ],
  ['court headings', 'Pista 1 (20:00)\n- Maya\n- Leo\nPista 2:\n- Inés\n- Tom'],
  ['a name added without a number', '1. Maya\n2. Leo\n3. Inés\nTom'],
  [
    'a copied message',
    '[10/1/27, 20:15:03] Ben: 1. Maya\n2. Leo\n3. Inés\n4. Tom',
  ],
  [
    'copied replies',
    '[20:15, 10/1] Maya: In\n[20:16, 10/1] Leo: 👍\n10/1/27, 20:17 - Inés: Yo\n[20:18] Tom: Me too',
  ],
  ['spreadsheet rows', 'No.\tName\n1\tMaya\n2\tLeo\n3\t"Inés"\n4\tTom'],
  [
    'a spreadsheet with headings and other columns',
    'Thursday\t\t\nEmail\tPlayer name\tPaid\nm@a.example\tMaya\tyes\n\tLeo\tno\n\tInés\t\n\tTom\tcash',
  ],
  [
    'a spreadsheet with other columns and no headings',
    '10/1\tMaya\t3.5\tleft\n10/1\tLeo\t4\tright\n11/1\tInés\t\tboth\n11/1\tTom\t2.5\tleft',
  ],
  [
    'a spreadsheet whose first column repeats',
    'Paid\tMaya\nPaid\tLeo\nDue\tInés\nPaid\tTom',
  ],
  [
    'a spreadsheet of pairs',
    'Player 1\tPlayer 2\tLevel\nMaya\tLeo\tHigh\nInés\tTom\tLow',
  ],
  ['CSV', 'Nombre;Nivel\nMaya;alto\nLeo;medio\nInés;bajo\nTom;alto'],
  [
    'bullets followed by tabs',
    'Riverside\n\t•\tMaya\n\t•\tLeo\n\t•\tInés\n\t•\tTom',
  ],
  ['crossed-out names', '1. Maya\n2. ~Ben~ Leo\n3. ~Sam~\n4. @~Inés, @~Tom'],
  ['ratings', 'Maya 3.5\nLeo 4.25\nInés 3,5\nTom 2.0'],
  ['payment notes', '1. Maya paid\n2. Leo\n3. Inés pagado\n4. Tom'],
  [
    'details that start with an emoji',
    '📅 14 de enero\n📍 La Cañada\n🎾 Maya\n🎾 Leo\n🎾 Inés\n🎾 Tom',
  ],
  [
    'labelled details',
    'Where: Riverside\n*Nivel:* medio\nMaya\nLeo\nInés\nTom',
  ],
  ['a closing request', 'Maya\nLeo\nInés\nTom\nPlease pay first\nGracias'],
  ['an edited message', 'Maya\nLeo\nInés\nTom \u200e<This message was edited>'],
])('reads %s', (_shape, text) => {
  expect(listNames(text)).toEqual(NAMES);
});

test.each([
  'Ana B.',
  'Jean-Luc',
  'O’Neil',
  'Mª José',
  'Domingo',
  'Courtney',
  'Leo 2',
  '李娜',
  'Ольга',
  'محمد',
  'María de los Ángeles Fernández',
])('keeps the name %s', name => {
  expect(listNames(`${name}\nTom`)).toEqual([name, 'Tom']);
});

test('reports the lines that it does not take for names', () => {
  expect(listNames('Padel tonight, 20:00\n1. Maya\n2. Leo', 'notName')).toEqual(
    ['Padel tonight, 20:00'],
  );
});

test('reports a repeated name in any case', () => {
  expect(listNames('Ana\nLeo\nana ', 'duplicate')).toEqual(['ana']);
});

test('keeps the notes that tell two players apart', () => {
  expect(listNames('Ana (tall)\nAna (left)')).toEqual([
    'Ana (tall)',
    'Ana (left)',
  ]);
});

test('joins the first name and surname columns of a spreadsheet', () => {
  expect(
    listNames('First name\tLast name\tLevel\nAna\tGil\tHigh\nAna\tRoy\tLow'),
  ).toEqual(['Ana Gil', 'Ana Roy']);
});

test.each([
  'Reservas:',
  'Reserve list',
  'Waiting list (2):',
  'En espera',
  'Can’t make it:',
])('keeps the names below "%s" apart from the players', heading => {
  const text = `1. Maya\n2. Leo\n\n${heading}\n1. Ben\n2. Sam`;
  expect(listNames(text)).toEqual(['Maya', 'Leo']);
  expect(listNames(text, 'reserve')).toEqual(['Ben', 'Sam']);
});

test('reports a name of more than 30 characters', () => {
  expect(listNames(`1. ${'a'.repeat(31)}`, 'tooLong')).toEqual([
    'a'.repeat(31),
  ]);
});

test('refuses a text of more than 5,000 characters', () => {
  expect(parsePlayerList('a'.repeat(5001))).toBeNull();
});
