import { CREST, CREST_ICON_TRANSFORM } from '@/constants/crest';
import { paperColors } from '@/constants/paperColors';

import { formatEntryOptions, getStatLines } from './entryDetails';
import { HTML_STYLES } from './htmlStyles';
import type { ExportDocument, ExportEntry, ExportStatLine, GlossarySection, QrCode } from './types';

interface HtmlOptions {
  /** Adds wound boxes to each entry and a glossary at the end. */
  includeRules: boolean;
}

/** In CSS pixels: 0.53 mm on paper. */
const PRINTED_QR_MODULE_SIZE = 2;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Renders an element whose content is `text`, escaped. Empty text renders nothing. */
function renderTextElement(tagName: string, text: string | null, className?: string): string {
  if (!text) return '';
  const classAttribute = className ? ` class="${className}"` : '';
  return `<${tagName}${classAttribute}>${escapeHtml(text)}</${tagName}>`;
}

function renderCrest({ warbandColor, crestIconPath }: ExportDocument): string {
  const { ink, paper } = paperColors;
  return `<svg viewBox="0 0 ${CREST.width} ${CREST.height}">
<path d="${CREST.outerPath}" fill="none" stroke="${ink}" stroke-width="${CREST.outlineWidth}"/>
<path d="${CREST.fieldPath}" fill="${escapeHtml(warbandColor)}"/>
<path d="${crestIconPath}" fill="${paper}" transform="${CREST_ICON_TRANSFORM}"/>
</svg>`;
}

function renderHeader(document: ExportDocument): string {
  return `${renderTextElement('p', document.invalidLabel, 'invalid')}
<header>
${renderCrest(document)}
<div>
${renderTextElement('h1', document.title)}
<p>${renderTextElement('span', document.warbandName)} ${renderTextElement('strong', document.points)}</p>
</div>
</header>`;
}

function renderStatRow({ label, values }: ExportStatLine): string {
  const cells = values.map((value) => renderTextElement('td', value)).join('');
  return `<tr>${renderTextElement('th', label, 'row-label')}${cells}</tr>`;
}

function renderStatTable(entry: ExportEntry, statLabels: string[]): string {
  const headerCells = statLabels.map((label) => renderTextElement('th', label)).join('');
  return `<table>
<thead><tr><th class="row-label"></th>${headerCells}</tr></thead>
<tbody>${getStatLines(entry).map(renderStatRow).join('')}</tbody>
</table>`;
}

function renderWoundBoxes({ modelCount, woundsPerModel }: ExportEntry, label: string): string {
  if (modelCount === 0) return '';
  const model = `<span class="model">${'<span class="wound-box"></span>'.repeat(woundsPerModel)}</span>`;
  return `<div class="wounds">${renderTextElement('span', label, 'detail')}${model.repeat(modelCount)}</div>`;
}

function renderEntry(entry: ExportEntry, document: ExportDocument, options: HtmlOptions): string {
  return `<section class="entry">
<h2>${renderTextElement('span', entry.title)} ${renderTextElement('span', entry.cost, 'cost')}</h2>
${renderTextElement('p', formatEntryOptions(entry), 'detail')}
${options.includeRules ? renderTextElement('p', entry.rules, 'detail') : ''}
${renderStatTable(entry, document.statLabels)}
${options.includeRules ? renderWoundBoxes(entry, document.labels.wounds) : ''}
</section>`;
}

function renderQrCode({ size, path }: QrCode): string {
  const side = size * PRINTED_QR_MODULE_SIZE;
  return `<svg width="${side}" height="${side}" viewBox="0 0 ${size} ${size}" shape-rendering="crispEdges">
<path d="${path}" fill="${paperColors.ink}"/>
</svg>`;
}

function renderFooter({ footer, qrCode, labels }: ExportDocument): string {
  const caption = qrCode ? renderTextElement('p', labels.qrCaption, 'detail') : '';
  return `<footer>
<div>${renderTextElement('strong', footer)}${caption}</div>
${qrCode ? renderQrCode(qrCode) : ''}
</footer>`;
}

/** The headings go inside the first term's block, so that a page never ends with a heading. */
function renderGlossarySection({ title, terms }: GlossarySection, leadingHtml: string): string {
  const headings = leadingHtml + renderTextElement('h3', title);
  const blocks = terms.map(({ name, text }, index) => {
    const definition = `<p>${renderTextElement('strong', name)} — ${escapeHtml(text)}</p>`;
    return `<div class="term">${index === 0 ? headings : ''}${definition}</div>`;
  });
  return blocks.join('\n');
}

function renderGlossary({ glossary, labels }: ExportDocument): string {
  const title = renderTextElement('h2', labels.glossary, 'glossary-title');
  return glossary
    .map((section, index) => renderGlossarySection(section, index === 0 ? title : ''))
    .join('\n');
}

/** Renders the PDF's HTML. It has no scripts, no external resources and no page margins. */
export function renderHtml(document: ExportDocument, options: HtmlOptions): string {
  const entries =
    document.entries.length > 0
      ? document.entries.map((entry) => renderEntry(entry, document, options)).join('\n')
      : renderTextElement('p', document.labels.noEntries, 'entry');
  return `<!DOCTYPE html>
<html lang="${document.language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
${renderTextElement('title', document.title)}
<style>${HTML_STYLES}</style>
</head>
<body>
${renderHeader(document)}
${entries}
${renderFooter(document)}
${options.includeRules ? renderGlossary(document) : ''}
</body>
</html>`;
}
