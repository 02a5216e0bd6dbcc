import type { Design, HeadingStyle } from '../../designs/design';
import { css } from './css';
import { renderBox, renderShape, renderText } from './html';
import { renderImage, renderOrnament } from './images';

type HeadingPart = 'text' | 'rule' | 'bullet' | 'ribbon-end' | 'cartouche-start' | 'cartouche-end';

const HEADING_PARTS: Record<HeadingStyle, HeadingPart[]> = {
  rule: ['bullet', 'text', 'rule'],
  centered: ['rule', 'bullet', 'text', 'bullet', 'rule'],
  ribbon: ['text', 'ribbon-end', 'rule'],
  cartouche: ['rule', 'cartouche-start', 'text', 'cartouche-end', 'rule'],
  pill: ['rule', 'text', 'rule'],
  outline: ['rule', 'text', 'rule'],
  band: ['bullet', 'text'],
  bar: ['text'],
  underline: ['bullet', 'text'],
  plain: ['bullet', 'text'],
};

function renderHeadingPart(part: HeadingPart, text: string, design: Design): string {
  switch (part) {
    case 'text':
      return renderText('heading-text', text);
    case 'rule':
      return renderShape('rule');
    case 'bullet':
      return renderOrnament('bullet', design);
    default:
      return renderImage(part, 'heading-end');
  }
}

export function renderHeading(text: string, design: Design): string {
  const parts = HEADING_PARTS[design.headingStyle].map((part) => renderHeadingPart(part, text, design));
  return renderBox(`heading heading-${design.headingStyle}`, parts);
}

export const HEADINGS_CSS = css`
  .heading {
    display: flex;
    flex: none;
    align-items: center;
    margin-bottom: 0.25em;
    font-size: 1.12em;
    color: var(--heading-color);
  }
  .heading-text {
    font-family: var(--display-font);
    font-weight: 700;
    font-size: calc(1em * var(--display-scale));
    line-height: calc(1.5 / var(--display-scale) - 2 * var(--display-shift));
    padding-top: calc(2em * var(--display-shift));
  }
  .bullet {
    width: calc(1.15em * var(--aspect-ratio));
    height: 1.15em;
  }
  .rule {
    flex: 1;
    height: 1px;
    background-color: var(--accent);
  }
  .heading-end {
    width: 1.8em;
    height: 1.5em;
  }

  .heading-rule,
  .heading-centered,
  .heading-underline,
  .heading-plain {
    font-size: 1.2em;
    margin-bottom: 0.15em;
  }
  .heading-rule > * + *,
  .heading-centered > * + *,
  .bullet + .heading-text {
    margin-left: 0.5em;
  }
  .heading-underline {
    margin-bottom: 0.25em;
    border-bottom: 2px solid var(--accent);
  }

  .heading-ribbon .heading-text,
  .heading-cartouche .heading-text,
  .heading-pill .heading-text,
  .heading-bar {
    background-color: var(--primary);
    color: var(--paper);
    white-space: nowrap;
  }
  .heading-ribbon .heading-text {
    margin-right: -1px;
    padding-left: 0.8em;
    padding-right: 0.5em;
  }
  .heading-cartouche .heading-text {
    margin: 0 -1px;
    padding-left: 0.4em;
    padding-right: 0.4em;
  }
  .heading-pill .heading-text,
  .heading-outline .heading-text {
    padding-left: 1em;
    padding-right: 1em;
    border-radius: 0.75em;
  }
  .heading-pill .rule:first-child {
    display: none;
    margin-right: 0.6em;
  }
  .heading-pill .rule:last-child {
    margin-left: 0.6em;
  }
  .heading-outline .heading-text {
    border: 1px solid var(--primary);
  }
  .heading-band,
  .heading-bar {
    padding: 0.04em 0.6em;
  }
  .heading-band {
    background-color: var(--tint);
    border-radius: 3px;
  }
`;
