// The child process that client.ts forks.
import { chromium } from '@playwright/test';
import { CHROMIUM_LAUNCH_OPTIONS } from '../../support/chromium';
import { createCommands, type Commands } from './commands';

export interface WorkerRequest {
  requestId: string;
  name: keyof Commands;
  args: unknown[];
}

/** `channel` is a `requestId` for a reply, and a `webViewId` for a message from a page. */
export interface WorkerMessage {
  channel: string;
  payload: unknown;
}

function sendMessage(channel: string, payload: unknown): void {
  if (process.connected) process.send?.({ channel, payload } satisfies WorkerMessage);
}

const pendingBrowser = chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
const pendingCommands = pendingBrowser.then((browser) => createCommands(browser, sendMessage));

process.on('message', async ({ requestId, name, args }: WorkerRequest) => {
  try {
    const commands = await pendingCommands;
    sendMessage(requestId, { result: await Reflect.apply(commands[name], commands, args) });
  } catch (error) {
    sendMessage(requestId, { errorMessage: String(error) });
  }
});

process.on('disconnect', async () => (await pendingBrowser).close());
