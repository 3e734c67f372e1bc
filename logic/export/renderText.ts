import type { ExportDocument, ExportEntry } from './types';

const SEPARATOR = ' — ';

export function renderEntryLine(entry: ExportEntry): string {
  const { title, equipment, abilities, mountStatLine, cost } = entry;
  const tags = mountStatLine ? [...abilities, mountStatLine.label] : abilities;
  const options = [equipment, ...tags.map((tag) => `[${tag}]`)].filter(Boolean).join(' ');
  return [title, options, cost].filter(Boolean).join(SEPARATOR);
}

export function renderHeaderLine({ title, warbandName, points }: ExportDocument): string {
  return [title, warbandName, points].join(SEPARATOR);
}

export function renderText(document: ExportDocument): string {
  const { invalidLabel, entries, footer } = document;
  const lines = [invalidLabel, renderHeaderLine(document), ...entries.map(renderEntryLine), footer];
  return lines.filter(Boolean).join('\n');
}
