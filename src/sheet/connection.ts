import { createChunkReader, createChunkWriter } from './chunks';
import type { SheetFrameHandle } from './frame';
import type { Assets, MethodName, MethodParams, PageMessage, PageReply, PageRequest } from './protocol';

export const REQUEST_TIMEOUT_MS = 20_000;

/** The link to one mounted frame. It carries one request at a time, and is not reused after a failure. */
export interface Connection {
  id: number;
  setFrame(frame: SheetFrameHandle | null): void;
  receiveChunk(chunk: string): void;
  reportTermination(): void;
  /** Holds the request back until the page is ready. The timeout covers that wait. */
  sendRequest<Name extends MethodName>(
    method: Name,
    params: MethodParams<Name>,
    assets: Assets,
  ): Promise<PageReply<Name>>;
  rejectRequest(error: Error): void;
}

interface PendingRequest {
  request: PageRequest;
  resolve(reply: PageReply): void;
  reject(error: Error): void;
}

/** `onFailure` is called once, when the page times out, is terminated or reloads. */
export function createConnection(id: number, onFailure: () => void): Connection {
  let frame: SheetFrameHandle | null = null;
  let state: 'loading' | 'ready' | 'failed' = 'loading';
  let pending: PendingRequest | null = null;
  let nextRequestId = 0;
  const postRequest = createChunkWriter<PageRequest>((chunk) => frame?.postMessage(chunk));

  function rejectRequest(error: Error): void {
    pending?.reject(error);
    pending = null;
  }

  function failConnection(message: string): void {
    if (state === 'failed') return;
    state = 'failed';
    rejectRequest(new Error(message));
    onFailure();
  }

  function handleMessage(message: PageMessage): void {
    if (message.kind !== 'ready') {
      if (message.requestId === pending?.request.requestId) pending.resolve(message);
    } else if (state === 'loading') {
      state = 'ready';
      if (pending) postRequest(pending.request);
    } else {
      failConnection('The sheet page reloaded');
    }
  }

  async function sendRequest<Name extends MethodName>(
    method: Name,
    params: MethodParams<Name>,
    assets: Assets,
  ): Promise<PageReply<Name>> {
    if (state === 'failed') throw new Error(`Sheet request ${method} was made after the page failed`);
    const request = { requestId: nextRequestId++, method, params, assets };
    const timer = setTimeout(
      () => failConnection(`Sheet request ${method} timed out after ${REQUEST_TIMEOUT_MS} ms`),
      REQUEST_TIMEOUT_MS,
    );
    try {
      return await new Promise<PageReply>((resolve, reject) => {
        pending = { request, resolve, reject };
        if (state === 'ready') postRequest(request);
      });
    } finally {
      clearTimeout(timer);
      pending = null;
    }
  }

  return {
    id,
    setFrame(handle) {
      frame = handle;
    },
    receiveChunk: createChunkReader(handleMessage),
    reportTermination: () => failConnection('The sheet renderer was terminated'),
    sendRequest,
    rejectRequest,
  };
}
