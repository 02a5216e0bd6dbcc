import { test as base } from '@playwright/test';
import { build } from 'esbuild';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { serveDirectory } from '../support/serveDirectory';

const PAGE_HTML = `<!doctype html>
<html lang="mr">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width">
<title>Web host</title>
<script type="module" src="/hostPage.js"></script>`;

/** `page` is open on a page whose `window.host` is the web host. Its Sentry DSN is the page's origin. */
export const test = base.extend<object, { hostOrigin: string }>({
  hostOrigin: [
    async ({ browserName }, provide, { project, workerIndex }) => {
      const outdir = path.join(project.outputDir, `web-host-${browserName}-${workerIndex}`);
      const { origin, stop } = await serveDirectory(outdir);
      const environment = { EXPO_PUBLIC_SENTRY_DSN: `${origin.replace('//', '//key@')}/1` };
      await build({
        entryPoints: [require.resolve('./hostPage.ts')],
        outdir,
        bundle: true,
        splitting: true,
        format: 'esm',
        tsconfigRaw: { compilerOptions: { jsx: 'react-jsx' } },
        define: { 'process.env': JSON.stringify(environment), 'process.env.NODE_ENV': '"production"' },
      });
      await writeFile(path.join(outdir, 'index.html'), PAGE_HTML);
      await provide(origin);
      stop();
    },
    { scope: 'worker' },
  ],
  locale: 'mr-IN',
  viewport: { width: 360, height: 640 },
  hasTouch: true,
  permissions: [['clipboard-read', 'clipboard-write'], { scope: 'test' }],
  page: async ({ page, hostOrigin }, provide) => {
    await page.goto(hostOrigin);
    await provide(page);
  },
});
