import { setImmediate as waitForWrites } from 'node:timers/promises';

import { NewerSchemaError } from '@/logic/errors';
import { getDataUpdate } from '@/logic/lists/dataUpdate';
import { setQuantity } from '@/logic/lists/entryEdits';
import { evaluateList } from '@/logic/lists/evaluateList';
import type { WarbandList } from '@/logic/lists/types';
import type { RulesetData } from '@/logic/ruleset/schema';
import { createTestServices } from '@/testing/createTestServices';
import { fixtureRulesetData } from '@/testing/fixtureRuleset';
import { buildEntry, buildList, buildValidList } from '@/testing/listBuilders';

import { createAppContext, type AppContext } from './createAppContext';

async function launchApp(lists: WarbandList[]) {
  const context = await createAppContext(createTestServices());
  await context.listStore.getState().importLists(lists);
  return context;
}

/** Builds a second context on the same database and settings. */
async function restartApp({ services }: AppContext, rulesetData = services.rulesetData) {
  await waitForWrites();
  return createAppContext({ ...services, rulesetData });
}

function getList({ listStore }: AppContext, listId: string) {
  return listStore.getState().lists.get(listId)!;
}

it('finds an edit after a restart, without a save action', async () => {
  const context = await launchApp([buildValidList()]);

  context.listStore.getState().editList('raiders', (list) => setQuantity(list, 'archer', 5));

  expect(getList(await restartApp(context), 'raiders').entries[2]?.quantity).toBe(5);
});

it('starts beside an unreadable list and names it', async () => {
  const context = await launchApp([buildValidList()]);
  await context.services.sqlConnection.execAsync(`UPDATE entries SET skill_ids = '['`);

  expect((await restartApp(context)).listStore.getState().unreadableLists).toEqual([
    { id: 'raiders', name: 'Raiders' },
  ]);
});

it('leaves the stored settings unchanged when reading them fails at launch', async () => {
  const services = createTestServices();
  const storedJson = '{"language":"fr","lastDataVersionSeen":0}';
  await services.keyValueStorage.setItem('settings', storedJson);
  jest.spyOn(services.keyValueStorage, 'getItem').mockRejectedValueOnce(new Error('Read failed'));

  await createAppContext(services);
  await waitForWrites();

  expect(await services.keyValueStorage.getItem('settings')).toBe(storedJson);
});

it('rejects a database with a newer schema', async () => {
  const services = createTestServices();
  await services.sqlConnection.execAsync('PRAGMA user_version = 999');

  await expect(createAppContext(services)).rejects.toThrow(NewerSchemaError);
});

describe('language', () => {
  function setDeviceLanguage({ services }: AppContext, languageTag: string) {
    jest.mocked(services.getDeviceLocale).mockReturnValue({ languageTag, regionCode: null });
  }

  it('starts in the device’s language', async () => {
    const getDeviceLocale = () => ({ languageTag: 'fr-CA', regionCode: 'CA' });

    const { i18n } = await createAppContext(createTestServices({ getDeviceLocale }));

    expect(i18n.language).toBe('fr');
  });

  it('follows a change of the setting at once', async () => {
    const { settingsStore, i18n } = await launchApp([]);

    void settingsStore.getState().updateSettings({ language: 'es' });

    expect(i18n.language).toBe('es');
  });

  it.each([
    ['system', 'fr'],
    ['es', 'es'],
  ] as const)('set to %s, is %s after the device changes to French', async (language, expected) => {
    const context = await launchApp([]);
    await context.settingsStore.getState().updateSettings({ language });

    setDeviceLanguage(context, 'fr-FR');
    context.refreshLanguage();

    expect(context.i18n.language).toBe(expected);
  });
});

describe('a data update', () => {
  /** The Archer costs 31, not 27. The Drilled skill, the Scout and the Horde are removed. */
  const nextRulesetData: RulesetData = {
    ...fixtureRulesetData,
    ruleset: { ...fixtureRulesetData.ruleset, dataVersion: 2 },
    warbands: fixtureRulesetData.warbands.filter(({ id }) => id !== 'horde'),
    skills: fixtureRulesetData.skills.filter(({ id }) => id !== 'drilled'),
    profiles: fixtureRulesetData.profiles
      .filter(({ id, warbandId }) => id !== 'scout' && warbandId !== 'horde')
      .map((profile) => (profile.id === 'archer' ? { ...profile, cost: 31 } : profile)),
  };
  const lists = [
    buildValidList(),
    buildList({ id: 'scouts', entries: [buildEntry('scout', { quantity: 2 })] }),
    buildList({ id: 'mob', warbandId: 'horde', entries: [buildEntry('brute')] }),
  ];
  let context: AppContext;

  beforeEach(async () => {
    context = await restartApp(await launchApp(lists), nextRulesetData);
  });

  function evaluateStoredList(listId: string) {
    return evaluateList(getList(context, listId), context.ruleset, 'en');
  }

  function acknowledgeAll() {
    for (const { id } of lists) context.listStore.getState().acknowledgeDataUpdate(id);
  }

  it('loads every list unchanged', () => {
    expect([...context.listStore.getState().lists.values()]).toEqual(lists);
  });

  it('reports the changed total and the new error', () => {
    expect(getDataUpdate(getList(context, 'raiders'), context.ruleset)).toEqual({
      previousPoints: 190,
      currentPoints: 198,
      errorCountChange: 1,
    });
  });

  it('keeps a removed skill on its entry, flagged', () => {
    expect(evaluateStoredList('raiders').issues).toMatchObject([
      { entryId: 'spearman', params: { reason: 'unknown', option: { id: 'drilled' } } },
    ]);
  });

  it('keeps the entry of a removed profile under its last known name', () => {
    expect(evaluateStoredList('scouts').entries).toMatchObject([
      { name: { en: 'Scout' }, cost: 0 },
    ]);
  });

  it('keeps the list of a removed warband, invalid', () => {
    expect(evaluateStoredList('mob')).toMatchObject({ warband: null, status: 'invalid' });
  });

  it('loses no entry or option when the lists are acknowledged and stored', async () => {
    acknowledgeAll();

    const restartedContext = await restartApp(context);

    for (const { id, entries } of lists) {
      expect(getList(restartedContext, id)).toMatchObject({ dataVersion: 2, entries });
    }
  });

  it('leaves lastDataVersionSeen at the first launch’s version, for the notice on Lists', () => {
    expect(context.settingsStore.getState().settings.lastDataVersionSeen).toBe(1);
  });
});
