import { rulesetData } from '@/data/rulesetData';
import { sampleLists } from '@/dev/sampleLists';
import type { WarbandList } from '@/logic/lists/types';
import type { Language } from '@/logic/ruleset/constants';
import { localizeText } from '@/logic/ruleset/localization';
import { buildEntry } from '@/testing/listBuilders';

const LONG_LIST_NAME = 'La très honorable et redoutée compagnie du gué des Trois Roi';

export function buildSampleList(listId: string, overrides: Partial<WarbandList> = {}): WarbandList {
  const list = sampleLists.find(({ id }) => id === listId);
  if (!list) throw new Error(`No sample list has the id "${listId}"`);
  return { ...list, ...overrides };
}

export function getProfileName(profileId: string, language: Language): string {
  const profile = rulesetData.profiles.find(({ id }) => id === profileId);
  if (!profile) throw new Error(`No bundled profile has the id "${profileId}"`);
  return localizeText(profile.name, language);
}

/** A list saved under an earlier data version, with a 60-character name and several errors. */
export function buildOutdatedList(): WarbandList {
  return buildSampleList('free-companies-350', {
    id: 'outdated',
    name: LONG_LIST_NAME,
    notes: 'Keep the archers on the hill.\nStill to paint: two spearmen.',
    pointsBudget: 150,
    dataVersion: 0,
    totalPoints: 149,
    errorCount: 0,
    entries: [
      buildEntry('captain', {
        modelName: 'Aldric the Thrice-Unpaid of Harrow Ford',
        equipmentIds: ['sword'],
      }),
      buildEntry('champion', { equipmentIds: ['sword', 'shield'], skillIds: ['removed-skill'] }),
      buildEntry('spearman', {
        quantity: 4,
        equipmentIds: ['shield', 'spear'],
        mountId: 'warhorse',
      }),
      buildEntry('removed-profile'),
    ],
  });
}
