import { readFileSync } from 'node:fs';

import { unwrapResult } from '@/testing/transferBuilders';

import { parseBackup } from './backup';
import { parseShareLink } from './shareLink';

// Released versions wrote these fixtures. Never regenerate one: add a fixture for a new version.

const PLAIN_ENTRY = {
  modelName: '',
  quantity: 1,
  isWarleader: false,
  mountId: null,
  equipmentIds: [],
  skillIds: [],
  spellIds: [],
};

const CAPTAIN = {
  ...PLAIN_ENTRY,
  profileId: 'captain',
  profileName: { en: 'Captain' },
  modelName: 'Iñigo',
  isWarleader: true,
  mountId: 'warhorse',
  equipmentIds: ['sword'],
  skillIds: ['duellist'],
};
const SPEARMEN = {
  ...PLAIN_ENTRY,
  profileId: 'spearman',
  quantity: 2,
  equipmentIds: ['shield', 'spear'],
  skillIds: ['drilled'],
};
const ARCHERS = { ...PLAIN_ENTRY, profileId: 'archer', quantity: 3 };
const WIZARD = { ...PLAIN_ENTRY, profileId: 'wizard', spellIds: ['ward'] };

it('imports a version 1 link', () => {
  const text = readFileSync('testing/fixtures/link-v1.txt', 'utf8');

  expect(unwrapResult(parseShareLink(text))).toMatchObject({
    name: 'Épées d’été ⚔',
    warbandId: 'mercenaries',
    pointsBudget: 200,
    dataVersion: 1,
    entries: [CAPTAIN, SPEARMEN, ARCHERS, WIZARD],
  });
});

it('imports a version 1 backup', () => {
  const text = readFileSync('testing/fixtures/backup-v1.json', 'utf8');

  expect(unwrapResult(parseBackup(text))).toMatchObject({
    createdAt: '2026-03-14T09:00:00.000Z',
    lists: [
      {
        id: '0b0c6f0e-5a53-4d0a-9a43-1f4f7f6f2c11',
        name: 'Épées d’été ⚔',
        notes: 'League game 3.\nKeep the archers back.',
        warbandId: 'mercenaries',
        pointsBudget: 200,
        dataVersion: 1,
        createdAt: '2026-01-01T12:00:00.000Z',
        updatedAt: '2026-02-03T18:30:00.000Z',
        entries: [CAPTAIN, SPEARMEN, ARCHERS],
      },
      {
        name: 'Old coven',
        entries: [WIZARD, { profileName: { en: 'Old Guard' }, equipmentIds: ['halberd'] }],
      },
    ],
  });
});
