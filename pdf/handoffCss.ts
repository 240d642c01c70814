import type { PageFormat } from '@/device/services';
import { PAPER_TOKENS } from '@/styles/colorTokens';

export function buildHandoffCss({ width, height, margin }: PageFormat): string {
  const { heading, text, secondaryText, divider, tile, accent } = PAPER_TOKENS;
  return `
    @page { size: ${width}pt ${height}pt; margin: ${margin}pt; }
    * { box-sizing: border-box; margin: 0; padding: 0; }
    html { -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body { font: 9pt/1.38 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: ${text};
      overflow-wrap: break-word; }
    header { display: flex; align-items: center; padding-bottom: 6pt; border-bottom: 1.5pt solid ${accent}; }
    header svg { width: 34pt; height: 34pt; margin-left: 8pt; }
    .site { flex: 1; min-width: 0; padding-right: 14pt; }
    .issue { text-align: right; }
    .issue b { font-size: 14pt; color: ${heading}; }
    h1 { font-size: 19pt; line-height: 1.2; text-align: left; color: ${heading}; }
    h2 { margin: 11pt 0 4pt; font-size: 11pt; color: ${heading}; break-after: avoid; }
    h1, .note { unicode-bidi: plaintext; }
    
    .caption, thead th, dt { color: ${secondaryText}; }
    .caption { margin-top: 3pt; font-size: 8pt; }
    figure { display: flex; align-items: center; margin-top: 9pt; }
    figure img { width: 345pt; border: 0.75pt solid ${divider}; border-radius: 5pt; }
    figcaption { flex: 1; padding-left: 14pt; }
    .legend { display: flex; flex-wrap: wrap; font-size: 8pt; }
    .legend p { display: flex; align-items: center; width: 50%; margin-bottom: 4pt; }
    .legend svg { flex: none; width: 12pt; height: 12pt; margin-right: 4pt; }
    table { width: 100%; border-collapse: collapse; table-layout: fixed; }
    th, td { padding: 0 5pt; text-align: left; vertical-align: top; }
    thead th { padding: 4pt 5pt; font-size: 7.5pt; background: ${tile}; }
    .wide { width: 26%; }
    tbody { border-bottom: 0.75pt solid ${divider}; }
    tbody th { padding-top: 4pt; font-size: 10pt; color: ${heading}; }
    .status { padding-top: 4pt; text-align: right; font-weight: 700; }
    .values td { font-size: 10.5pt; font-weight: 700; }
    .remarks td { padding-bottom: 4pt; font-size: 8pt; color: ${secondaryText}; }
    dl { display: flex; flex-wrap: wrap; }
    dl div { max-width: 100%; margin: 0 16pt 3pt 0; }
    dt { font-size: 7.5pt; }
    dd { font-weight: 700; }
    h3 { font-size: 8.5pt; }
    ol { display: flex; flex-wrap: wrap; list-style: none; margin-bottom: 3pt; }
    li { width: 16.66%; font-size: 8.5pt; white-space: nowrap; }
    li span { display: inline-block; width: 13pt; color: ${secondaryText}; }
    .note { white-space: pre-wrap; orphans: 3; widows: 3; }
    .disclaimer { margin-top: 8pt; padding: 6pt 8pt; font-size: 8pt; background: ${tile}; border-radius: 5pt; }
    figure, tbody, dl, .outline { break-inside: avoid; page-break-inside: avoid; }
  `;
}
