import { buildDocument } from '@/testing/exportBuilders';
import { buildEntry, buildList, buildValidList } from '@/testing/listBuilders';

import type { ListEntry, WarbandList } from '../lists/types';
import { LANGUAGES, type Language } from '../ruleset/constants';
import { renderText } from './renderText';

function renderLines(list: WarbandList, language: Language = 'en'): string[] {
  return renderText(buildDocument(list, language)).split('\n');
}

function renderEntryLine(entry: ListEntry, language: Language = 'en'): string | undefined {
  return renderLines(buildList({ entries: [entry] }), language).at(-2);
}

it('writes a header, one line per entry and a footer', () => {
  expect(renderLines(buildValidList())).toEqual([
    'Raiders — Mercenaries — 190/200 pts',
    '1× Captain (Warleader) — sword [Skill: Duellist] [Mount: Warhorse] — 85 pts',
    '2× Spearman — shield, spear [Skill: Drilled] — 24 pts',
    '3× Archer — 81 pts',
    '6 models — Edition 1.4',
  ]);
});

it('writes equipment, skills, spells and the mount in that order', () => {
  const entry = buildEntry('brute', {
    equipmentIds: ['great-axe', 'helmet'],
    skillIds: ['duellist', 'iron-will'],
    spellIds: ['ward'],
    mountId: 'warhorse',
  });

  expect(renderEntryLine(entry)).toBe(
    '1× Brute — great axe, helmet [Skill: Duellist, Iron Will] [Spell: Ward] [Mount: Warhorse] — 61 pts',
  );
});

it('omits the equipment of an entry that has none', () => {
  const entry = buildEntry('wizard', { spellIds: ['ward'] });

  expect(renderEntryLine(entry)).toBe('1× Wizard — [Spell: Ward] — 37 pts');
});

it('quotes a model name after the profile name', () => {
  const entry = buildEntry('captain', { modelName: 'Aldric', isWarleader: true });

  expect(renderEntryLine(entry)).toBe('1× Captain “Aldric” (Warleader) — 60 pts');
});

it('does not interpolate a model name that looks like a placeholder', () => {
  const entry = buildEntry('archer', { modelName: '$t(export.title) {{cost}}' });

  expect(renderEntryLine(entry)).toBe('1× Archer “$t(export.title) {{cost}}” — 27 pts');
});

it.each([
  ['fr', '1× Captain (fr) (Chef de guerre) — épée [Monture\u00a0: Warhorse (fr)] — 75 pts'],
  ['es', '1× Captain (es) (Caudillo) — espada [Montura: Warhorse (es)] — 75 pts'],
] as const)('translates an entry into %s', (language, expected) => {
  const options = { isWarleader: true, equipmentIds: ['sword'], mountId: 'warhorse' };

  expect(renderEntryLine(buildEntry('captain', options), language)).toBe(expected);
});

it.each(LANGUAGES)('starts an invalid list with INVALID in %s', (language) => {
  expect(renderLines(buildValidList({ pointsBudget: 100 }), language)[0]).toBe('INVALID');
});

it('adds nothing for a warning', () => {
  const list = buildValidList({ pointsBudget: 350 });

  expect(renderLines(list)[0]).toBe('Raiders — Mercenaries — 190/350 pts');
});

it('exports an empty list as invalid', () => {
  expect(renderLines(buildList())).toEqual([
    'INVALID',
    'Raiders — Mercenaries — 0/350 pts',
    '0 models — Edition 1.4',
  ]);
});

it('exports a removed profile as invalid, with its last known name and no cost', () => {
  const lines = renderLines(buildValidList({ entries: [buildEntry('removed')] }));

  expect(lines).toEqual([
    'INVALID',
    'Raiders — Mercenaries — 0/200 pts',
    '1× Old Guard — 0 pts',
    '0 models — Edition 1.4',
  ]);
});

it('shows no id for a removed warband', () => {
  expect(renderLines(buildList({ warbandId: 'removed' }))[1]).toBe(
    'Raiders — Removed warband — 0/350 pts',
  );
});

it('shows no id for a removed option', () => {
  const entry = buildEntry('archer', { equipmentIds: ['removed'] });

  expect(renderEntryLine(entry)).toBe('1× Archer — unknown item — 27 pts');
});

it('counts one model in the singular', () => {
  const list = buildList({ entries: [buildEntry('archer')] });

  expect(renderLines(list).at(-1)).toBe('1 model — Edition 1.4');
});

it.each(['<img src=x onerror=alert(1)>', 'A/B [v2] | "x"', 'Żołnierze Орда 🐺'])(
  'keeps the list name %s unchanged',
  (name) => {
    expect(renderLines(buildValidList({ name }))[0]).toBe(`${name} — Mercenaries — 190/200 pts`);
  },
);
