import * as v from 'valibot';
import { STUDIO_ERROR_CODES } from '../biodata/model';
import { StudioHttpError, type RemoteJob, type StudioApi } from './api';

/** A path on the configured server. The photo and the token go to no other address. */
const pathSchema = v.pipe(v.string(), v.startsWith('/studio/jobs/'));
const jobSchema = v.object({ jobId: v.string(), uploadUrl: pathSchema, token: v.string() });
const statusSchema = v.variant('state', [
  v.object({ state: v.picklist(['uploading', 'processing']) }),
  v.object({ state: v.literal('done'), resultUrl: pathSchema }),
  v.object({ state: v.literal('failed'), errorCode: v.fallback(v.picklist(STUDIO_ERROR_CODES), 'server') }),
]);

function buildAuthorization(job: RemoteJob): Record<string, string> {
  return { Authorization: `Bearer ${job.token}` };
}

export function createHttpStudio(baseUrl: string): StudioApi {
  async function sendRequest(path: string, init: RequestInit): Promise<Response> {
    const response = await fetch(baseUrl.replace(/\/$/, '') + path, init);
    if (!response.ok) throw new StudioHttpError(response.status);
    return response;
  }

  return {
    async createJob(installId, idempotencyKey, signal) {
      const response = await sendRequest('/studio/jobs', {
        method: 'POST',
        headers: { 'Content-Type': 'application/json', 'Idempotency-Key': idempotencyKey },
        body: JSON.stringify({ installId }),
        signal,
      });
      return v.parse(jobSchema, await response.json());
    },
    async uploadInput(job, jpeg, signal) {
      await sendRequest(job.uploadUrl, {
        method: 'PUT',
        headers: { ...buildAuthorization(job), 'Content-Type': 'image/jpeg' },
        body: new Uint8Array(jpeg),
        signal,
      });
    },
    async getStatus(job, signal) {
      const response = await sendRequest(`/studio/jobs/${job.jobId}`, {
        headers: buildAuthorization(job),
        signal,
      });
      return v.parse(statusSchema, await response.json());
    },
    async downloadResult(job, resultUrl, signal) {
      const response = await sendRequest(resultUrl, { headers: buildAuthorization(job), signal });
      return new Uint8Array(await response.arrayBuffer());
    },
    async deleteJob(job) {
      await sendRequest(`/studio/jobs/${job.jobId}`, { method: 'DELETE', headers: buildAuthorization(job) });
    },
  };
}
