// Bundles the sheet page into one HTML string, for the WebView and the iframe.
import { createHash } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { build } from 'esbuild';
import { CONTENT_SECURITY_POLICY } from '../src/sheet/securityPolicy';

const OUTPUT_DIRECTORY = 'src/sheet/generated';

async function bundlePageScript(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: ['src/sheet/page/main.ts'],
    bundle: true,
    minify: true,
    write: false,
    // A cheap Android phone can have a WebView that was never updated.
    target: ['chrome74', 'safari16'],
  });
  return outputFiles.map(({ text }) => text).join('');
}

async function generateSheet(): Promise<void> {
  const script = await bundlePageScript();
  const scriptHash = createHash('sha256').update(script).digest('base64');
  const html = `<!doctype html>
<html lang="mr">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}; script-src 'sha256-${scriptHash}'">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="only light">
<title>A4</title>
</head>
<body><script>${script}</script></body>
</html>`;
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeFile(
    `${OUTPUT_DIRECTORY}/sheetHtml.ts`,
    `export const SHEET_HTML: string = ${JSON.stringify(html)};\n`,
  );
}

void generateSheet();
