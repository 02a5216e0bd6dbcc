import escapeHtml from 'escape-html';
import type { DocumentRow } from '../../biodata/document';
import type { RowStyle } from '../../designs/design';
import { css } from './css';
import { renderBox, renderStyle, type Style } from './html';

/** A row with more text takes the full width of a section whose rows are tiles. */
const MAX_TILE_LENGTH = 90;
/** In a narrow column, a longer unbroken value, such as an email address, is set smaller to stay whole. */
const MAX_FULL_SIZE_WORD_LENGTH = 19;

function getValueStyle(value: string): Style {
  const isLongWord = value.length > MAX_FULL_SIZE_WORD_LENGTH && /^[!-~]+$/.test(value);
  return isLongWord ? { '--word-scale': MAX_FULL_SIZE_WORD_LENGTH / value.length } : {};
}

/** Keeps a short closing bracket, such as the age after a birth date, on one line. */
function renderValueText(value: string): string {
  const [, start, bracket] = /^(.{1,80} )(\([^()\n]{1,14}\))$/.exec(value) ?? [];
  if (start === undefined || bracket === undefined) return escapeHtml(value);
  return `<span>${escapeHtml(start)}<span class="unbroken">${escapeHtml(bracket)}</span></span>`;
}

function renderRow({ label, value }: DocumentRow, style: RowStyle): string {
  return renderBox(label.length + value.length > MAX_TILE_LENGTH ? 'row is-long' : 'row', [
    `<div class="label"><span class="label-text">${escapeHtml(label)}</span></div>`,
    style === 'colon' ? '<div class="colon">:</div>' : '',
    `<div class="value"${renderStyle(getValueStyle(value))}>${renderValueText(value)}</div>`,
  ]);
}

export function renderRows(rows: DocumentRow[], style: RowStyle): string {
  return renderBox(
    `rows rows-${style}`,
    rows.map((row) => renderRow(row, style)),
  );
}

export const ROWS_CSS = css`
  .page {
    --max-label-width: 10.5em;
    --label-gap: 0.8em;
    --tile-width: 33.3%;
  }
  .rows {
    display: flex;
    flex: 1 0 auto;
    flex-direction: column;
    min-width: 0;
  }
  .row {
    display: flex;
    flex: 1 0 auto;
    flex-wrap: wrap;
    align-content: flex-start;
    padding: 0.07em var(--row-indent, 0);
  }
  /* A label yields width only to a value with a word, such as an email address, that would otherwise break. */
  .label {
    flex: 999 0 0px;
    max-width: min(var(--label-width, 99em), var(--max-label-width));
    margin-right: var(--label-gap);
    font-weight: 700;
    color: var(--text-color);
  }
  .colon {
    width: calc(1.15em + var(--label-gap) / 2);
    padding-left: 0.35em;
  }
  .value {
    flex: 1 0 0px;
    max-width: 100%;
    white-space: pre-line;
  }
  .unbroken {
    white-space: nowrap;
  }
  .half .value,
  .rows-tiles .value {
    font-size: max(9pt, 1em * var(--word-scale, 1));
    line-height: calc(var(--body-size) * var(--line-height));
  }
  .colon,
  .value {
    color: var(--text-color);
  }

  .heading-band + .rows,
  .heading-bar + .rows,
  .rows-striped {
    --row-indent: 0.67em;
  }
  .heading-ribbon + .rows {
    --row-indent: 0.9em;
  }

  .rows-lined .row + .row {
    border-top: 1px solid var(--pale-accent);
  }
  .rows-lined .label,
  .rows-striped .label {
    margin-right: calc(0.8em + var(--label-gap));
  }
  .rows-lined .row,
  .rows-striped .row {
    align-content: center;
    padding-top: calc(0.09em + 1em * var(--body-shift));
    padding-bottom: calc(0.09em - 1em * var(--body-shift));
  }
  .rows-striped .row:nth-child(odd) {
    background-color: var(--tint);
    border-radius: 3px;
  }

  .page .rows-ruled {
    --row-indent: 0;
    border: 1px solid var(--accent);
  }
  .heading-bar + .rows-ruled {
    margin-top: -0.28em;
  }
  .page .rows-ruled .row {
    align-content: stretch;
    padding: 0;
  }
  .rows-ruled .row + .row {
    border-top: 1px solid var(--pale-accent);
  }
  .rows-ruled .label,
  .rows-ruled .value {
    display: flex;
    flex-direction: column;
    justify-content: center;
    min-width: 0;
    padding: calc(0.08em + 1em * var(--body-shift)) 0.6em 0.02em;
  }
  .page .rows-ruled .label {
    flex: 0 0 9.6em;
    max-width: none;
    margin-right: 0;
    border-right: 1px solid var(--pale-accent);
    background-color: var(--tint);
  }

  .rows-tiles {
    flex-flow: row wrap;
  }
  .rows-tiles .row {
    display: block;
    flex: 0 0 var(--tile-width);
    max-width: 100%;
    padding: 0.25em var(--tile-gap, 0) 0.25em var(--row-indent, 0);
  }
  .content > .section > .rows-tiles {
    --tile-gap: 1em;
  }
  .rows-tiles .row:last-child {
    flex-grow: 1;
  }
  .rows-tiles .is-long {
    flex-basis: 100%;
  }
  .rows-tiles .label {
    max-width: none;
    margin-right: 0;
    font-size: max(9pt, 0.9em);
    line-height: 1.3;
    color: var(--heading-color);
  }
`;
