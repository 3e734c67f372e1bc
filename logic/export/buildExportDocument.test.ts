import { buildDocument, buildNamedList } from '@/testing/exportBuilders';
import { buildEntry, buildLargestList, buildList, buildValidList } from '@/testing/listBuilders';

it('gives a mounted entry the stat lines of rider and mount', () => {
  expect(buildDocument(buildValidList()).entries[0]).toMatchObject({
    riderStatLine: { label: 'Captain', values: [...'454442529'] },
    mountStatLine: { label: 'Mount: Warhorse', values: [...'830331315'] },
  });
});

it('gives a removed profile a notice and dashes instead of stats', () => {
  const document = buildDocument(buildList({ entries: [buildEntry('removed')] }));

  expect(document.entries[0]?.riderStatLine).toEqual({
    label: 'No longer in the rules',
    values: [...'–––––––––'],
  });
});

it('labels the stats in the order of the stat lines', () => {
  expect(buildDocument(buildList()).statLabels.join(' ')).toBe('M WS BS S T W I A Ld');
});

it('names the rules of rider and mount', () => {
  expect(buildDocument(buildValidList()).entries[0]?.rules).toBe('Rules: Hold the Line, Trample');
});

it('leaves out the private notes', () => {
  const listWithNotes = buildValidList({ notes: 'Ambush on the left' });

  expect(buildDocument(listWithNotes)).toEqual(buildDocument(buildValidList()));
});

it('gives each rule, item, skill and spell once in the glossary, sorted by name', () => {
  const { glossary } = buildDocument(buildLargestList());

  expect(glossary.map(({ title, terms }) => [title, terms.map((term) => term.name)])).toEqual([
    ['Special rules', ['Hold the Line', 'Trample']],
    ['Equipment', ['Great axe', 'Helmet', 'Lance', 'Shield']],
    ['Skills', ['Dodge', 'Duellist', 'Iron Will']],
    ['Spells', ['Ember Bolt', 'Ward']],
  ]);
});

it('includes the warband rules in the glossary and omits empty sections', () => {
  expect(buildDocument(buildList()).glossary).toEqual([
    {
      title: 'Special rules',
      terms: [{ id: 'paid-in-coin', name: 'Paid in Coin', text: 'Reroll one rout test.' }],
    },
  ]);
});

it('has no QR code when the link is too long for one', () => {
  expect(buildDocument(buildNamedList(60)).qrCode).toBeNull();
});
