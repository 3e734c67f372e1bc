import { buildDocument, buildNamedList } from '@/testing/exportBuilders';
import { buildEntry, buildList, buildValidList } from '@/testing/listBuilders';

import type { WarbandList } from '../lists/types';
import { renderHtml } from './renderHtml';

function renderList(list: WarbandList, includeRules = false): string {
  return renderHtml(buildDocument(list), { includeRules });
}

function countWoundBoxes(html: string): number {
  return html.split('class="wound-box"').length - 1;
}

it('escapes the list name', () => {
  const html = renderList(buildList({ name: '<img src="x"> & \'y\'' }));

  expect(html).toContain('<h1>&#60;img src=&#34;x&#34;&#62; &#38; &#39;y&#39;</h1>');
});

it('creates no element from a list name or a model name', () => {
  const name = '<img src=x onerror=alert(1)>';
  const list = buildList({ name, entries: [buildEntry('archer', { modelName: name })] });

  expect(renderList(list, true)).not.toContain('<img');
});

it('refers to no external resource', () => {
  expect(renderList(buildValidList(), true)).not.toMatch(/src=|href=|url\(|<script/);
});

it('has no glossary without includeRules', () => {
  expect(renderList(buildValidList())).not.toContain('Glossary');
});

it('has no wound boxes without includeRules', () => {
  expect(countWoundBoxes(renderList(buildValidList()))).toBe(0);
});

it('draws one box per wound of each model', () => {
  const entries = [buildEntry('captain'), buildEntry('hound-pack', { quantity: 2 })];

  expect(countWoundBoxes(renderList(buildList({ entries }), true))).toBe(8);
});

it('omits the QR caption when there is no code', () => {
  expect(renderList(buildNamedList(60))).not.toContain('Scan the code');
});
