import escapeHtml from 'escape-html';

export type Style = Record<string, string | number>;

export function renderStyle(style: Style): string {
  const declarations = Object.entries(style).map(([property, value]) => `${property}:${value}`);
  return declarations.length > 0 ? ` style="${declarations.join(';')}"` : '';
}

/** Returns a `div` around the `children` markup, or nothing if every child is empty. */
export function renderBox(className: string, children: string[], style: Style = {}): string {
  const innerHtml = children.join('');
  return innerHtml && `<div class="${className}"${renderStyle(style)}>${innerHtml}</div>`;
}

/** Returns a `div` around the escaped `text`, or nothing if it is empty. */
export function renderText(className: string, text: string, style: Style = {}): string {
  return renderBox(className, [escapeHtml(text)], style);
}

/** Returns an empty `div`, which the stylesheet draws as a line, a dot or a space. */
export function renderShape(className: string): string {
  return `<div class="${className}"></div>`;
}
