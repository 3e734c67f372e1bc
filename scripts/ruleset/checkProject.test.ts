import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildGeneratedFiles } from './buildGeneratedFiles';
import { checkProject } from './checkProject';
import { buildData, buildLeader } from './testBuilders';

const DATA_PATH = 'data/ruleset/game.json';
let projectRoot: string;

function writeProjectFile(filePath: string, text: string): void {
  const absolutePath = path.join(projectRoot, filePath);
  mkdirSync(path.dirname(absolutePath), { recursive: true });
  writeFileSync(absolutePath, text);
}

function writeProfiles(...profiles: ReturnType<typeof buildLeader>[]): void {
  writeProjectFile(DATA_PATH, JSON.stringify(buildData({ profiles })));
}

function getErrorLocations(): string[] {
  return checkProject(projectRoot).errors.map((error) => `${error.filePath} ${error.jsonPath}`);
}

beforeEach(() => {
  projectRoot = mkdtempSync(path.join(tmpdir(), 'ruleset-'));
  writeProfiles(buildLeader());
  for (const file of buildGeneratedFiles([{ filePath: DATA_PATH, content: buildData() }])) {
    writeProjectFile(file.filePath, file.text);
  }
});

afterEach(() => rmSync(projectRoot, { recursive: true }));

it('accepts a ruleset without optional fields', () => {
  expect(getErrorLocations()).toEqual([]);
});

it('does not treat a missing translation as an error', () => {
  writeProfiles(buildLeader({ name: { en: 'Leader' } }));

  expect(getErrorLocations()).toEqual([]);
});

it('reports only the syntax error when a file is malformed', () => {
  writeProjectFile(DATA_PATH, '{');

  expect(getErrorLocations()).toEqual(['data/ruleset/game.json $']);
});

it('reports the errors of several checks in one run', () => {
  writeProfiles(
    buildLeader({ ruleIds: ['x'], skillSlots: 1, icon: 'no-such-icon' }),
    buildLeader(),
  );

  expect(getErrorLocations()).toEqual([
    'data/ruleset/game.json $.profiles[1].id',
    'data/ruleset/game.json $.profiles[0].ruleIds[0]',
    'data/ruleset/game.json $.profiles[0].skillSlots',
    'data/ruleset/game.json $.profiles[0].icon',
  ]);
});

it('reports the data module as stale after a file is added', () => {
  writeProjectFile('data/ruleset/common/rules.json', '{ "rules": [] }');

  expect(getErrorLocations()).toEqual(['data/rulesetData.ts $']);
});

it('reports the icon file as stale after a profile names a new icon', () => {
  writeProfiles(buildLeader({ icon: 'lion' }));

  expect(getErrorLocations()).toEqual(['assets/gameIcons.json $']);
});

it('reports a missing generated file', () => {
  rmSync(path.join(projectRoot, 'assets/gameIcons.json'));

  expect(getErrorLocations()).toEqual(['assets/gameIcons.json $']);
});
