// Covers the CSS and SVG features that the painters support, whether or not a design uses them.
import { expect, test } from '@playwright/test';
import { build } from 'esbuild';
import { decodeDataUri } from '../../src/sheet/dataUri';
import { rasterizePdf } from '../support/readPdf';
import { countDifferentPixels, MAX_DIFFERENT_PIXELS } from '../support/sheetHarnessPixels';
import type {} from './paintersPage';

const SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-10 -10 120 90" preserveAspectRatio="none">
<defs>
  <linearGradient id="linear" x2="1" y2="1"><stop offset="45%" stop-color="#ff0000"/><stop offset="0.55" stop-color="#0000ff"/></linearGradient>
  <radialGradient id="radial"><stop offset="0.5" stop-color="#ffff00"/><stop offset="0.6" stop-color="#000080"/></radialGradient>
  <clipPath id="clip"><circle cx="85" cy="10" r="9"/></clipPath>
  <rect id="bar" x="-8" y="-3" width="16" height="6" rx="2"/>
  <g id="pair"><use href="#bar"/><use href="#bar" y="8"/></g>
</defs>
<rect width="45" height="15" fill="url(#linear)"/>
<circle cx="60" cy="10" r="9" fill="url(#radial)"/>
<g clip-path="url(#clip)"><rect x="80" width="20" height="14"/></g>
<use href="#pair" x="10" y="30" fill="#008000"/>
<use href="#pair" transform="translate(40 28) rotate(30)" fill="url(#linear)" stroke="#000000"/>
<g opacity="0.5"><ellipse cx="65" cy="35" rx="10" ry="5"/></g>
<path d="M80 25h20v20h-20zM85 30h10v10h-10z" fill-rule="evenodd" fill-opacity="0.5"/>
<g fill="none" stroke="#800000" stroke-width="2">
  <polygon points="0,70 10,50 20,70"/><polyline points="25,70 35,50 45,70" stroke-linejoin="bevel" stroke-opacity="0.4"/>
  <line x1="55" y1="60" x2="100" y2="60" stroke-dasharray="0, 4" stroke-dashoffset="2" stroke-linecap="round"/>
</g></svg>`;

const BOX_STYLES = [
  'background: rgba(0, 0, 128, 0.5); border-radius: 999px',
  'border: solid; border-width: 10px 20px 30px 40px; border-color: red green blue transparent',
  'border: 12px solid; border-bottom: 0; border-radius: 50% 50% 0 20px / 40% 40% 0 20px; background: gold',
];

test.use({ viewport: { width: 800, height: 1130 } });

test.beforeEach(async ({ page }) => {
  await page.setContent(`<body style="margin: 0"><div class="page" style="width: 595pt; height: 841pt; background: white">
    <img style="width: 720px; height: 540px; padding: 8px; border: 4px solid" src="data:image/svg+xml,${encodeURIComponent(SVG)}">
    ${BOX_STYLES.map((style) => `<div style="margin: 30px; width: 300px; height: 90px; ${style}"></div>`).join('')}
  </div>`);
  const { outputFiles } = await build({
    entryPoints: ['test/sheet/paintersPage.ts'],
    bundle: true,
    write: false,
  });
  await page.addScriptTag({ content: outputFiles[0]!.text });
});

test('an SVG rewritten for printing looks like the original', async ({ page }) => {
  const screenshot = await page.locator('.page').screenshot();

  await page.evaluate(() => window.showPrintSvg());

  const printScreenshot = await page.locator('.page').screenshot();
  expect(await countDifferentPixels(screenshot, printScreenshot)).toBeLessThanOrEqual(MAX_DIFFERENT_PIXELS);
});

test('the canvas and PDF painters draw boxes and SVG as the browser does', async ({ page }) => {
  const screenshot = await page.locator('.page').screenshot();

  const { jpegUri, pdfBase64 } = await page.evaluate(() => window.paintPage());

  const jpeg = Buffer.from(decodeDataUri(jpegUri));
  const pdfPage = await rasterizePdf(Buffer.from(pdfBase64, 'base64'), 0, 2);
  expect(await countDifferentPixels(screenshot, jpeg)).toBeLessThanOrEqual(MAX_DIFFERENT_PIXELS);
  expect(await countDifferentPixels(screenshot, pdfPage)).toBeLessThanOrEqual(MAX_DIFFERENT_PIXELS);
});
