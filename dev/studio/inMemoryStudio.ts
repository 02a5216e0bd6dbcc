import { StudioHttpError, type RemoteJob, type RemoteJobStatus, type StudioApi } from '../../src/studio/api';

const DAILY_JOB_LIMIT = 5;

interface StoredJob {
  status: RemoteJobStatus;
  result?: Uint8Array;
}

/** A stand-in for the studio server, with its statuses and its daily limit. */
export function createInMemoryStudio(enhance: (jpeg: Uint8Array) => Promise<Uint8Array>): StudioApi {
  const jobs = new Map<string, StoredJob>();
  const jobIdsByToken = new Map<string, string>();
  const repliesByIdempotencyKey = new Map<string, RemoteJob>();
  const dailyJobCounts = new Map<string, number>();

  function checkToken({ jobId, token }: RemoteJob): void {
    if (!jobIdsByToken.has(token)) throw new StudioHttpError(401);
    if (jobIdsByToken.get(token) !== jobId) throw new StudioHttpError(403);
  }

  function getJob(remoteJob: RemoteJob): StoredJob {
    checkToken(remoteJob);
    const job = jobs.get(remoteJob.jobId);
    if (!job) throw new StudioHttpError(404);
    return job;
  }

  function countJob(installId: string): void {
    const key = `${installId} ${new Date().toDateString()}`;
    const jobCount = dailyJobCounts.get(key) ?? 0;
    if (jobCount >= DAILY_JOB_LIMIT) throw new StudioHttpError(429);
    dailyJobCounts.set(key, jobCount + 1);
  }

  return {
    async createJob(installId, idempotencyKey) {
      const key = `${installId} ${idempotencyKey}`;
      const earlierReply = repliesByIdempotencyKey.get(key);
      if (earlierReply) return earlierReply;
      countJob(installId);
      const jobId = crypto.randomUUID();
      const reply = { jobId, uploadUrl: `/studio/jobs/${jobId}/input`, token: crypto.randomUUID() };
      jobs.set(jobId, { status: { state: 'uploading' } });
      jobIdsByToken.set(reply.token, jobId);
      repliesByIdempotencyKey.set(key, reply);
      return reply;
    },
    async uploadInput(remoteJob, jpeg) {
      const job = getJob(remoteJob);
      if (job.status.state !== 'uploading') return;
      const hasJpegSignature = jpeg[0] === 0xff && jpeg[1] === 0xd8;
      if (!hasJpegSignature) throw new StudioHttpError(415);
      job.status = { state: 'processing' };
      enhance(jpeg).then(
        (result) => {
          job.result = result;
          job.status = { state: 'done', resultUrl: `/studio/jobs/${remoteJob.jobId}/result` };
        },
        () => {
          job.status = { state: 'failed', errorCode: 'bad_image' };
        },
      );
    },
    async getStatus(remoteJob) {
      return getJob(remoteJob).status;
    },
    async downloadResult(remoteJob) {
      const { result } = getJob(remoteJob);
      if (!result) throw new StudioHttpError(409);
      return result;
    },
    async deleteJob(remoteJob) {
      checkToken(remoteJob);
      jobs.delete(remoteJob.jobId);
    },
  };
}
