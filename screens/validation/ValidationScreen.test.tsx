import { fireEvent, screen } from '@testing-library/react-native';

import { openEditor, openValidation } from '@/testing/editorActions';
import { buildEntry, buildList, buildValidList } from '@/testing/listBuilders';
import { press, renderApp, typeText } from '@/testing/renderApp';

const warleader = buildEntry('captain', { isWarleader: true });
const spearmen = buildEntry('spearman', { quantity: 3 });

function openDetails(list, language) {
  return renderApp({ lists: [list], url: '/lists/raiders/validation', language });
}

it('confirms a valid list', async () => {
  await openDetails(buildValidList());

  expect(screen.getByText('Ready for battle')).toBeOnTheScreen();
});

it.each([
  [
    'POINTS_OVER',
    [warleader, buildEntry('archer', { quantity: 5 }), buildEntry('scout')],
    '15 points over budget',
    'Remove Scout: −20 pts',
  ],
  ['MODELS_UNDER', [warleader, buildEntry('spearman')], '1 model short', 'Add 1 Spearman: +6 pts'],
  [
    'MODELS_OVER',
    [
      warleader,
      buildEntry('hound-pack', { quantity: 2 }),
      buildEntry('spearman', { quantity: 5 }),
      { ...spearmen, id: 'second', quantity: 4 },
    ],
    '1 model too many',
    'Remove 1 Spearman: −6 pts',
  ],
  [
    'ARCHETYPE_MIN',
    [buildEntry('champion', { isWarleader: true }), spearmen],
    '1 leader short',
    'Recruit Captain: +60 pts',
  ],
  [
    'ARCHETYPE_MAX',
    [warleader, buildEntry('champion', { quantity: 2 }), buildEntry('wizard')],
    '1 hero too many',
    'Remove Wizard: −30 pts',
  ],
  [
    'WARLEADER_MISSING',
    [buildEntry('captain'), spearmen],
    'No warleader',
    'Make Captain the warleader',
  ],
  [
    'WARLEADER_MULTIPLE',
    [warleader, buildEntry('champion', { isWarleader: true }), spearmen],
    'More than one warleader',
    'Make Champion the warleader',
  ],
  [
    'OPTION_INVALID',
    [{ ...warleader, mountId: 'griffon' }, spearmen],
    'Option not allowed',
    'Remove “Griffon” from Captain: −55 pts',
  ],
  [
    'MAX_ENTRIES',
    [warleader, ...['a', 'b', 'c', 'd'].map((id) => buildEntry('scout', { id }))],
    'Scout taken too often',
    'Remove Scout: −20 pts',
  ],
])('clears %s with one fix', async (_code, entries, title, fixLabel) => {
  await openDetails(buildList({ pointsBudget: 200, entries }));
  expect(screen.getByText(title)).toBeOnTheScreen();

  fireEvent.press(screen.getAllByRole('button', { name: fixLabel })[0]);

  expect(screen.queryByText('Errors')).toBeNull();
});

it('undoes a fix from the snackbar', async () => {
  await openDetails(buildList({ entries: [buildEntry('captain'), spearmen] }));
  await press('Make Captain the warleader');

  await press('Undo');

  expect(screen.getByText('No warleader')).toBeOnTheScreen();
});

it('links an issue to its entry', async () => {
  const app = await openDetails(
    buildList({ entries: [{ ...warleader, mountId: 'griffon' }, spearmen] }),
  );

  await press('Open Captain');

  expect(app.getPathname()).toBe('/lists/raiders/entries/captain');
});

it('returns to the List editor on Save in a linked entry', async () => {
  const app = await openEditor(
    buildList({ entries: [{ ...warleader, mountId: 'griffon' }, spearmen] }),
  );
  await openValidation();
  await press('Open Captain');

  await press('Save');

  expect(app.getPathname()).toBe('/lists/raiders');
});

it('returns to the List editor after recruiting from an issue', async () => {
  const app = await openEditor(buildList({ entries: [spearmen] }));
  await openValidation();
  await press('Recruit');

  await press(/^Captain/);

  expect(app.getPathname()).toBe('/lists/raiders');
});

it('changes the budget from a points issue', async () => {
  await openDetails(buildValidList({ pointsBudget: 100 }));

  await press('Change budget');
  await typeText('Points budget', '200');
  await press('Save');

  expect(screen.getByText('Ready for battle')).toBeOnTheScreen();
});

it('names the text that has no translation', async () => {
  await openDetails(
    buildList({ entries: [warleader, buildEntry('scout', { quantity: 2 })] }),
    'es',
  );

  expect(screen.getByText('«Infiltrate (es)» aún no tiene traducción.')).toBeOnTheScreen();
});
