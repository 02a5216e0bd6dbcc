// Runs the sheet page in a new WebKitGTK process, joined to the app's client as on iOS.
import { expect } from '@playwright/test';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import sharp from 'sharp';
import { SHEET_HTML } from '../../src/sheet/generated/sheetHtml';
import type { Sheet } from '../../src/sheet/sheet';
import { createSheetClient } from '../support/sheetHarnessWebView';

const POLL_INTERVAL_MS = 25;

interface WebKitSheet {
  sheet: Sheet;
  capturePreview(): Promise<Buffer>;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function sendCommand(url: string, body?: object) {
  const response = await fetch(url, body && { method: 'POST', body: JSON.stringify(body) });
  const { value } = await response.json();
  if (!response.ok) throw new Error(`WebDriver command ${url} failed: ${JSON.stringify(value)}`);
  return value;
}

async function runSession(driverUrl: string, task: (webKit: WebKitSheet) => Promise<void>) {
  await expect(() => sendCommand(`${driverUrl}/status`)).toPass();
  const { sessionId } = await sendCommand(`${driverUrl}/session`, { capabilities: {} });
  const sessionUrl = `${driverUrl}/session/${sessionId}`;
  const runScript = (script: string, ...args: unknown[]) =>
    sendCommand(`${sessionUrl}/execute/sync`, { script, args });
  await sendCommand(`${sessionUrl}/window/rect`, { width: 1250, height: 1900 });
  await runScript(
    `window.chunksToApp = [];
    window.ReactNativeWebView = { postMessage: (chunk) => chunksToApp.push(chunk) };
    document.write(arguments[0]);
    document.close();`,
    SHEET_HTML,
  );

  const client = createSheetClient();
  const connection = client.getConnection();
  const chunksToPage: string[] = [];
  connection.setFrame({ postMessage: (chunk) => chunksToPage.push(chunk) });
  let isRunning = true;

  async function relayMessages() {
    while (isRunning) {
      const chunks: string[] = await runScript(
        `for (const data of arguments) window.dispatchEvent(new MessageEvent('message', { data }));
        return chunksToApp.splice(0);`,
        ...chunksToPage.splice(0),
      );
      chunks.forEach(connection.receiveChunk);
      await sleep(POLL_INTERVAL_MS);
    }
  }

  async function capturePreview() {
    const rect = await runScript('return document.querySelector(".page").getBoundingClientRect().toJSON()');
    const { round } = Math;
    return sharp(Buffer.from(await sendCommand(`${sessionUrl}/screenshot`), 'base64'))
      .extract({
        left: round(rect.x),
        top: round(rect.y),
        width: round(rect.width),
        height: round(rect.height),
      })
      .toBuffer();
  }

  await Promise.all([
    relayMessages(),
    task({ sheet: client.sheet, capturePreview }).finally(() => (isRunning = false)),
  ]);
}

export async function runWithWebKitSheet(task: (webKit: WebKitSheet) => Promise<void>): Promise<void> {
  const port = await findFreePort();
  const driverArguments = [
    '--auto-servernum',
    '--server-args=-screen 0 1400x2000x24',
    'WebKitWebDriver',
    `--port=${port}`,
  ];
  const driver = spawn('xvfb-run', driverArguments, { detached: true, stdio: 'ignore' });
  await once(driver, 'spawn');
  try {
    await runSession(`http://127.0.0.1:${port}`, task);
  } finally {
    // A negative id addresses the process group: the display, the driver and the browser.
    process.kill(-driver.pid!);
  }
}
