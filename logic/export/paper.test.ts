import { addPageRule, getPaperSize } from './paper';

it.each([
  ['US', 'letter'],
  ['CA', 'letter'],
  ['MX', 'letter'],
  ['FR', 'a4'],
  [null, 'a4'],
])('gives region %s the paper size %s', (regionCode, expected) => {
  expect(getPaperSize(regionCode)).toBe(expected);
});

it('adds the page size and margins at the end of the head', () => {
  expect(addPageRule('<head></head>', 'letter')).toBe(
    '<head><style>@page { size: letter; margin: 36pt; }</style></head>',
  );
});
