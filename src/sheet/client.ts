import { Mutex } from 'async-mutex';
import { createConnection, type Connection } from './connection';
import { decodeDataUri } from './dataUri';
import { buildFrozenHtml } from './frozenHtml';
import { loadAssets, toPageInput } from './pageInput';
import type { MethodName, MethodParams, MethodResult, PageReply } from './protocol';
import type { Sheet, SheetInput } from './sheet';

/** Restarts between two calls. After that the next call restarts the page, so a crash cannot loop. */
export const MAX_AUTOMATIC_RESTARTS = 2;

export interface SheetClient {
  sheet: Sheet;
  /** Each connection needs a newly mounted frame. */
  getConnection(): Connection;
  /**
   * Calls `onRestart` whenever the connection is replaced. The returned function rejects the pending calls,
   * and every later call until the client is mounted again.
   */
  mount(onRestart: () => void): () => void;
}

function unwrapReply<Name extends MethodName>(reply: PageReply<Name>): MethodResult<Name> {
  if (reply.kind === 'result') return reply.result;
  throw new Error(`The sheet page failed: ${reply.kind === 'error' ? reply.message : reply.kind}`);
}

/** Queues calls to the sheet page, and restarts the page when it fails. */
export function createSheetClient(): SheetClient {
  const queue = new Mutex(new Error('The sheet call was cancelled because the page failed or was unmounted'));
  let connection = createConnection(0, handleFailure);
  let automaticRestartCount = 0;
  let needsRestart = false;
  let isUnmounted = false;
  let shownInput: SheetInput | null = null;
  let notifyRestart: (() => void) | null = null;

  function handleFailure(): void {
    queue.cancel();
    needsRestart = true;
    if (automaticRestartCount++ < MAX_AUTOMATIC_RESTARTS) restartPage();
  }

  function restartPage(): void {
    needsRestart = false;
    connection = createConnection(connection.id + 1, handleFailure);
    notifyRestart?.();
    const input = shownInput;
    // No caller waits for this request. If the page fails again, handleFailure runs.
    if (input) queue.runExclusive(() => callWithInput('showPages', input, {})).catch(() => undefined);
  }

  function getMountedConnection(): Connection {
    if (isUnmounted) throw new Error('The sheet is unmounted');
    return connection;
  }

  function enqueueCall<Result>(call: () => Promise<Result>): Promise<Result> {
    automaticRestartCount = 0;
    if (needsRestart) restartPage();
    return queue.runExclusive(call);
  }

  async function callWithInput<Name extends Exclude<MethodName, 'clearPages' | 'zoomBy'>>(
    method: Name,
    input: SheetInput,
    otherParams: Omit<MethodParams<Name>, 'input'>,
  ): Promise<MethodResult<Name>> {
    const params = { ...otherParams, input: toPageInput(input) } as MethodParams<Name>;
    const reply = await getMountedConnection().sendRequest(method, params, {});
    if (reply.kind !== 'missing-assets') return unwrapReply(reply);
    const assets = await loadAssets(input, reply.assetIds);
    return unwrapReply(await getMountedConnection().sendRequest(method, params, assets));
  }

  const sheet: Sheet = {
    showPages(input) {
      shownInput = input;
      return enqueueCall(() => callWithInput('showPages', shownInput ?? input, {}));
    },
    async clearPages() {
      if (!shownInput) return;
      shownInput = null;
      unwrapReply(await enqueueCall(() => getMountedConnection().sendRequest('clearPages', {}, {})));
    },
    async zoomBy(factor) {
      unwrapReply(await enqueueCall(() => getMountedConnection().sendRequest('zoomBy', { factor }, {})));
    },
    fitPages: (input) => enqueueCall(() => callWithInput('fitPages', input, {})),
    renderThumbnail: (input, widthPx) =>
      enqueueCall(() => callWithInput('renderThumbnail', input, { widthPx })),
    async renderJpegs(input) {
      const dataUris = await enqueueCall(() => callWithInput('renderJpegs', input, {}));
      return dataUris.map(decodeDataUri);
    },
    async freezeHtml(input) {
      return buildFrozenHtml(input.content, await enqueueCall(() => callWithInput('freezePages', input, {})));
    },
    readScene: (input) => enqueueCall(() => callWithInput('readScene', input, {})),
  };

  function mount(onRestart: () => void): () => void {
    isUnmounted = false;
    notifyRestart = onRestart;
    return () => {
      isUnmounted = true;
      notifyRestart = null;
      queue.cancel();
      connection.rejectRequest(new Error('The sheet was unmounted'));
    };
  }

  return { sheet, getConnection: () => connection, mount };
}
