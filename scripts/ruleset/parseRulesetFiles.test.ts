import { parseRulesetFiles } from './parseRulesetFiles';
import { buildLeader } from './testBuilders';

function parseText(text: string) {
  return parseRulesetFiles([{ filePath: '1.json', text }]);
}

it('accepts a file with a subset of the keys', () => {
  expect(parseText('{ "rules": [] }')).toEqual({
    files: [{ filePath: '1.json', content: { rules: [] } }],
    errors: [],
  });
});

it('reports malformed JSON', () => {
  expect(parseText('{ "rules": [').errors).toEqual([
    { filePath: '1.json', jsonPath: '$', message: expect.stringContaining('Malformed JSON') },
  ]);
});

it('reports the path of a schema violation', () => {
  const text = JSON.stringify({ profiles: [buildLeader(), buildLeader({ cost: -1 })] });

  expect(parseText(text).errors).toMatchObject([
    { filePath: '1.json', jsonPath: '$.profiles[1].cost' },
  ]);
});

it('reports an unknown top-level key', () => {
  expect(parseText('{ "profile": [] }').errors).toMatchObject([
    { jsonPath: '$', message: expect.stringContaining('"profile"') },
  ]);
});
