import { checkIcons, getIconPath } from './icons';
import { buildFiles, buildLeader } from './testBuilders';

it('returns path data without SVG markup', () => {
  expect(getIconPath('hunting-horn')).toMatch(/^M[^<>"]+$/i);
});

it('reports an unknown icon', () => {
  expect(checkIcons(buildFiles({ profiles: [buildLeader({ icon: 'no-such-icon' })] }))).toEqual([
    { filePath: '1.json', jsonPath: '$.profiles[0].icon', message: 'Unknown icon "no-such-icon"' },
  ]);
});
