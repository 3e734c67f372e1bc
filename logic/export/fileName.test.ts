import { buildFileName } from './fileName';

it.each([
  ['Raiders (copy)', 'Raiders (copy).pdf'],
  ['L’Épée d’or', 'L’Épée d’or.pdf'],
  ['<img src=x onerror=alert(1)>', 'img src x onerror alert(1).pdf'],
  ['A/B [v2] | "x"', 'A B v2 x.pdf'],
  ['Żołnierze Орда 🐺', 'Żołnierze Орда.pdf'],
  ['../100% #1?', '100 1.pdf'],
  ['Axes ⚔️', 'Axes.pdf'],
])('names the file of list %s "%s"', (listName, expected) => {
  expect(buildFileName(listName, 'pdf')).toBe(expected);
});

it.each(['🐺', '...', '⚔️', '(-)'])('uses the app name for %s, which has no letter', (listName) => {
  expect(buildFileName(listName, 'png')).toBe('Musterhorn.png');
});

it('keeps a name of 60 four-byte letters under 255 bytes', () => {
  expect(Buffer.byteLength(buildFileName('𠮷'.repeat(60), 'pdf'))).toBe(204);
});
