import type { StudioErrorCode } from '../biodata/model';

export interface RemoteJob {
  jobId: string;
  uploadUrl: string;
  token: string;
}

export type RemoteJobStatus =
  | { state: 'uploading' | 'processing' }
  | { state: 'done'; resultUrl: string }
  | { state: 'failed'; errorCode: StudioErrorCode };

/** The server answered with an error status. Any other rejection is a network failure. */
export class StudioHttpError extends Error {
  readonly status: number;

  constructor(status: number) {
    super(`Studio server responded with status ${status}`);
    this.name = 'StudioHttpError';
    this.status = status;
  }
}

/** The studio server's five endpoints. Each call is one attempt, with no retry. */
export interface StudioApi {
  createJob(installId: string, idempotencyKey: string, signal?: AbortSignal): Promise<RemoteJob>;
  uploadInput(job: RemoteJob, jpeg: Uint8Array, signal?: AbortSignal): Promise<void>;
  getStatus(job: RemoteJob, signal?: AbortSignal): Promise<RemoteJobStatus>;
  downloadResult(job: RemoteJob, resultUrl: string, signal?: AbortSignal): Promise<Uint8Array>;
  deleteJob(job: RemoteJob): Promise<void>;
}
