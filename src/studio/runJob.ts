import { backOff } from 'exponential-backoff';
import pTimeout from 'p-timeout';
import type { StudioErrorCode } from '../biodata/model';
import { StudioHttpError, type RemoteJob, type StudioApi } from './api';

export const POLL_INTERVAL_MS = 3_000;
/** Counted from the accepted upload. */
const JOB_TIMEOUT_MS = 90_000;
const REQUEST_TIMEOUT_MS = 15_000;
const TRANSFER_TIMEOUT_MS = 60_000;
const RETRY_COUNT = 3;

export type JobOutcome =
  { kind: 'done'; jpeg: Uint8Array } | { kind: 'failed'; errorCode: StudioErrorCode } | { kind: 'cancelled' };

export interface JobRequest {
  installId: string;
  idempotencyKey: string;
  jpeg: Uint8Array;
  signal: AbortSignal;
  onUploaded(): void;
}

class JobError extends Error {
  readonly errorCode: StudioErrorCode;

  constructor(errorCode: StudioErrorCode) {
    super(`Studio job failed with errorCode ${errorCode}`);
    this.errorCode = errorCode;
  }
}

type AbortableTask<Result> = (signal: AbortSignal) => Promise<Result>;

/** Aborts `task` on the timeout or with `parentSignal`. `AbortSignal.any` would need Chrome 116. */
async function runWithTimeout<Result>(
  task: AbortableTask<Result>,
  milliseconds: number,
  parentSignal?: AbortSignal,
  timeoutError?: Error,
): Promise<Result> {
  if (parentSignal?.aborted) throw new Error('parentSignal was aborted before the task started');
  const controller = new AbortController();
  try {
    return await pTimeout(task(controller.signal), {
      milliseconds,
      signal: parentSignal,
      message: timeoutError,
    });
  } catch (error) {
    controller.abort();
    throw error;
  }
}

/** Retries network errors and 5xx responses after 1, 2 and 4 seconds. */
function sendWithRetry<Result>(
  request: AbortableTask<Result>,
  timeoutMs: number,
  signal?: AbortSignal,
): Promise<Result> {
  return backOff(() => runWithTimeout(request, timeoutMs, signal), {
    numOfAttempts: RETRY_COUNT + 1,
    startingDelay: 1_000,
    retry: (error) => !signal?.aborted && !(error instanceof StudioHttpError && error.status < 500),
  });
}

function toErrorCode(error: unknown): StudioErrorCode {
  if (error instanceof JobError) return error.errorCode;
  if (!(error instanceof StudioHttpError)) return 'network';
  return error.status === 429 ? 'limit' : 'server';
}

async function uploadInput(api: StudioApi, job: RemoteJob, { jpeg, signal }: JobRequest): Promise<void> {
  try {
    await sendWithRetry(
      (attemptSignal) => api.uploadInput(job, jpeg, attemptSignal),
      TRANSFER_TIMEOUT_MS,
      signal,
    );
  } catch {
    throw new JobError('upload');
  }
}

async function pollForResultUrl(api: StudioApi, job: RemoteJob, signal: AbortSignal): Promise<string> {
  for (;;) {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    const status = await sendWithRetry(
      (attemptSignal) => api.getStatus(job, attemptSignal),
      REQUEST_TIMEOUT_MS,
      signal,
    );
    if (status.state === 'done') return status.resultUrl;
    if (status.state === 'failed') throw new JobError(status.errorCode);
  }
}

function deleteInBackground(api: StudioApi, job: RemoteJob): void {
  // If every attempt fails, the server's 24-hour cleanup deletes the files.
  sendWithRetry(() => api.deleteJob(job), REQUEST_TIMEOUT_MS).catch(() => undefined);
}

/** Creates, uploads, polls and downloads one job, then deletes its remote files. Never rejects. */
export async function runJob(api: StudioApi, request: JobRequest): Promise<JobOutcome> {
  const { installId, idempotencyKey, signal } = request;
  try {
    const job = await sendWithRetry(
      (attemptSignal) => api.createJob(installId, idempotencyKey, attemptSignal),
      REQUEST_TIMEOUT_MS,
      signal,
    );
    try {
      await uploadInput(api, job, request);
      request.onUploaded();
      const resultUrl = await runWithTimeout(
        (pollSignal) => pollForResultUrl(api, job, pollSignal),
        JOB_TIMEOUT_MS,
        signal,
        new JobError('timeout'),
      );
      const jpeg = await sendWithRetry(
        (attemptSignal) => api.downloadResult(job, resultUrl, attemptSignal),
        TRANSFER_TIMEOUT_MS,
        signal,
      );
      return { kind: 'done', jpeg };
    } finally {
      deleteInBackground(api, job);
    }
  } catch (error) {
    return signal.aborted ? { kind: 'cancelled' } : { kind: 'failed', errorCode: toErrorCode(error) };
  }
}
