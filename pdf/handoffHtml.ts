import { buildLegendEntries } from './chartLegend';
import type { Handoff, HandoffSlot } from './handoff';
import { buildHandoffCss } from './handoffCss';
import { html, Markup } from './html';

import { LOGO_PATHS, LOGO_VIEW_BOX } from '@/constants/logo';
import { STATUS_LABELS } from '@/constants/statuses';
import type { PageFormat } from '@/device/services';
import { PAPER_TOKENS } from '@/styles/colorTokens';
import { STATUS_COLORS } from '@/styles/statusColors';

/** A second barrier behind escaping: the page can run no script and load nothing but its chart. */
const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

export function renderLogo(dishColor: string, arcColor: string): Markup {
  return html`<svg
    viewBox="${LOGO_VIEW_BOX}"
    fill="none"
    stroke-linecap="round"
    stroke-linejoin="round"
  >
    <path d="${LOGO_PATHS.dish}" stroke="${dishColor}" stroke-width="3" />
    <path d="${LOGO_PATHS.arc}" stroke="${arcColor}" stroke-width="2" />
    <path d="${LOGO_PATHS.slots}" fill="${arcColor}" />
  </svg>`;
}

/** The disclaimer is beside the chart, so that it is always on the first page. */
function renderChart(chartPngBase64: string, disclaimer: string): Markup {
  const entries = buildLegendEntries().map(
    ({ label, path, fill, stroke, dashPattern }) =>
      html`<p>
        <svg viewBox="0 0 16 16">
          <path
            d="${path}"
            fill="${fill}"
            stroke="${stroke}"
            stroke-width="1.5"
            stroke-dasharray="${dashPattern}"
          />
        </svg>
        ${label}
      </p>`,
  );
  return html`<figure>
    <img alt="Arc diagram" src="data:image/png;base64,${chartPngBase64}" />
    <figcaption>
      <div class="legend">${entries}</div>
      <p class="caption">True azimuth across, elevation up.</p>
      <p class="disclaimer">${disclaimer}</p>
    </figcaption>
  </figure>`;
}

function renderSlot({ name, status, fields, remarks }: HandoffSlot): Markup {
  return html`<tbody>
    <tr>
      <th colspan="${String(fields.length - 1)}">${name}</th>
      <td class="status" style="color: ${PAPER_TOKENS[STATUS_COLORS[status].foreground]}">
        ${STATUS_LABELS[status]}
      </td>
    </tr>
    <tr class="values">
      ${fields.map(({ value }) => html`<td>${value}</td>`)}
    </tr>
    <tr class="remarks">
      <td colspan="${String(fields.length)}">${remarks}</td>
    </tr>
  </tbody>`;
}

function renderSlotTable(slots: readonly HandoffSlot[]): Markup {
  if (slots.length === 0) return html``;
  const headings = slots[0].fields.map(
    ({ label, isWide }) => html`<th class="${isWide ? 'wide' : ''}">${label}</th>`,
  );
  return html`<table>
    <thead>
      <tr>
        ${headings}
      </tr>
    </thead>
    ${slots.map(renderSlot)}
  </table>`;
}

function renderOutline({ title, vertices }: Handoff['outlines'][number]): Markup {
  const items = vertices.map(
    (text, index) => html`<li><span>${String(index + 1)}</span>${text}</li>`,
  );
  return html`<div class="outline">
    <h3>${title}</h3>
    <ol>
      ${items}
    </ol>
  </div>`;
}

function renderNote(note: string): Markup {
  return note === ''
    ? html``
    : html`<h2>Note</h2>
        <p class="note">${note}</p>`;
}

export function buildHandoffHtml(
  handoff: Handoff,
  chartPngBase64: string,
  page: PageFormat,
): string {
  const basis = handoff.basis.map(
    ({ label, value }) =>
      html`<div>
        <dt>${label}</dt>
        <dd>${value}</dd>
      </div>`,
  );
  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />
        <title>${handoff.siteName}: alignment handoff</title>
        ${new Markup(`<style>${buildHandoffCss(page)}</style>`)}
      </head>
      <body>
        <header>
          <div class="site">
            <h1>${handoff.siteName}</h1>
            <p>${handoff.position}</p>
          </div>
          <p class="issue"><b>ClearArc</b><br />Alignment handoff, ${handoff.date}</p>
          ${renderLogo(PAPER_TOKENS.heading, PAPER_TOKENS.accent)}
        </header>
        ${renderChart(chartPngBase64, handoff.disclaimer)}
        <h2>Pinned slots</h2>
        ${renderSlotTable(handoff.slots)}
        <p class="caption">${handoff.slotsCaption}</p>
        <h2>Basis of these figures</h2>
        <dl>${basis}</dl>
        <h2>Obstruction</h2>
        ${handoff.outlines.map(renderOutline)}
        <p class="caption">${handoff.outlinesCaption}</p>
        ${renderNote(handoff.note)}
      </body>
    </html>`.text;
}
