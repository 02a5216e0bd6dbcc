import escapeHtml from 'escape-html';
import type { Face } from '../designs/fonts';
import type { SheetContent } from './content';
import { getDocumentTitle } from './documentTitle';
import { loadFace } from './loadFace';
import type { FrozenPages } from './protocol';
import { CONTENT_SECURITY_POLICY } from './securityPolicy';

const PRINT_CSS = `
@page { size: A4; margin: 0; }
html, body { margin: 0; -webkit-text-size-adjust: none; text-size-adjust: none; }
* { -webkit-print-color-adjust: exact; print-color-adjust: exact; }
.page { break-inside: avoid; }
.page + .page { break-before: page; }`;

async function buildFontFaceRule({ id, family, weight }: Face): Promise<string> {
  return `@font-face { font-family: "${family}"; font-weight: ${weight}; src: url(${await loadFace(id)}); }`;
}

/** Returns a complete document for printing. Fonts are added here so that they do not cross the bridge again. */
export async function buildFrozenHtml(
  content: SheetContent,
  { css, pagesHtml, faces }: FrozenPages,
): Promise<string> {
  const fontFaceRules = await Promise.all(faces.map(buildFontFaceRule));
  return `<!doctype html>
<html lang="${content.language}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<title>${escapeHtml(getDocumentTitle(content))}</title>
<style>${fontFaceRules.join('\n')}${css}${PRINT_CSS}</style>
</head>
<body>${pagesHtml}</body>
</html>`;
}
