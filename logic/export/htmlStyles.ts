import { paperColors } from '@/constants/paperColors';

const { ink, mutedInk, rule } = paperColors;

/**
 * iOS prints no backgrounds and loads no local fonts, so the page uses borders and system fonts.
 * No block has a bottom margin, which can add a blank last page.
 */
export const HTML_STYLES = `
* { box-sizing: border-box; margin: 0; }
body {
  font: 10pt/1.3 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif;
  color: ${ink}; overflow-wrap: anywhere; -webkit-text-size-adjust: 100%;
}
.invalid {
  margin-bottom: 10pt; padding: 3pt; border: 2.5pt solid;
  font-size: 15pt; font-weight: 800; text-align: center;
}
header { display: flex; align-items: center; gap: 12pt; padding-bottom: 8pt; border-bottom: 3pt solid; }
header svg { flex: none; width: 42pt; height: 50pt; }
header div { flex: 1; min-width: 0; font-size: 12pt; }
h1 { font-size: 21pt; line-height: 1.15; }
header p { display: flex; align-items: baseline; justify-content: space-between; gap: 12pt; }
header strong { font-size: 16pt; white-space: nowrap; }
.entry, footer, .term { break-inside: avoid; page-break-inside: avoid; }
.entry { padding: 7pt 0; border-bottom: 0.75pt solid ${rule}; }
h2 { display: flex; justify-content: space-between; gap: 12pt; font-size: 12pt; }
.cost { white-space: nowrap; }
.detail { color: ${mutedInk}; }
table { width: 100%; margin-top: 4pt; border-collapse: collapse; table-layout: fixed; }
th, td { padding: 1pt 0; border: 0.75pt solid ${rule}; text-align: center; }
thead th { font-size: 8pt; }
td { font-size: 11pt; font-weight: 700; }
.row-label { width: 32%; padding: 1pt 5pt; font-size: 9pt; font-weight: 400; text-align: left; }
thead .row-label { border: 0; }
.wounds { display: flex; flex-wrap: wrap; align-items: center; gap: 4pt 9pt; margin-top: 5pt; }
.model { display: flex; flex-wrap: wrap; gap: 1.5pt; }
.wound-box { width: 11pt; height: 11pt; border: 1pt solid; border-radius: 2pt; }
footer { display: flex; align-items: center; gap: 12pt; padding-top: 10pt; break-before: avoid; }
footer div { flex: 1; }
footer strong { font-size: 12pt; }
footer svg { flex: none; }
.glossary-title { padding: 16pt 0 3pt; border-bottom: 1.5pt solid; font-size: 15pt; }
h3 { padding-top: 8pt; font-size: 9pt; text-transform: uppercase; }
.term p { padding-top: 3pt; font-size: 9.5pt; }
`;
