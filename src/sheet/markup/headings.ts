import type { Design } from '../../designs/design';
import { renderBox, renderShape, renderText } from './html';
import { renderOrnament } from './images';

export function renderHeading(text: string, design: Design): string {
  return renderBox('heading', [
    renderOrnament('bullet', design),
    renderText('heading-text', text),
    renderShape('rule'),
  ]);
}

export const HEADINGS_CSS = /* CSS */ `
.heading { display: flex; align-items: center; margin-bottom: 0.15em; }
.heading-text { font: 700 1.2em/1.4 var(--display-font); color: var(--heading-color); }
.heading .bullet { margin-right: 0.5em; }
.rule { flex: 1; height: 1px; margin-left: 0.8em; background-color: var(--accent); }
`;
