// Chromium runs in a child process, away from the React Native globals and fake timers of the tests.
import { fork, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import type { Commands } from './commands';
import type { WorkerMessage, WorkerRequest } from './worker';

const channels = new EventEmitter();
let worker: ChildProcess | undefined;

export function startChromium(): void {
  worker = fork(require.resolve('./worker'), { execArgv: ['--import', 'tsx'], serialization: 'advanced' });
  worker.on('message', ({ channel, payload }: WorkerMessage) => channels.emit(channel, payload));
}

export async function stopChromium(): Promise<void> {
  if (!worker?.connected) return;
  worker.disconnect();
  await once(worker, 'exit');
}

export async function callChromium<Name extends keyof Commands>(
  name: Name,
  ...args: Parameters<Commands[Name]>
): Promise<Awaited<ReturnType<Commands[Name]>>> {
  if (!worker?.connected) throw new Error(`Cannot call ${name}: the Chromium worker is not running`);
  const requestId = randomUUID();
  worker.send({ requestId, name, args } satisfies WorkerRequest);
  const [{ result, errorMessage }] = await once(channels, requestId);
  if (errorMessage) throw new Error(`${name} failed in the Chromium worker: ${errorMessage}`);
  return result;
}

/** Returns the function that unsubscribes. */
export function subscribeToPage(webViewId: string, listener: (data: string) => void): () => void {
  channels.on(webViewId, listener);
  return () => void channels.off(webViewId, listener);
}
