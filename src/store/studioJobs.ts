import type { StudioJob } from '../biodata/model';
import { buildPhotoUri } from '../biodata/photoUris';
import { runJob, type JobOutcome } from '../studio/runJob';
import { updatePhoto } from './pictures';
import { selectBiodata } from './selectors';
import { abortStudioJob, studioJobChanged, studioJobCleared } from './studioSlice';
import type { AppThunk } from './types';

function storeOutcome(biodataId: string, croppedUri: string, job: StudioJob, outcome: JobOutcome): AppThunk {
  return async (dispatch, _getState, { device }) => {
    if (outcome.kind === 'failed') {
      const studioJob: StudioJob = { ...job, state: 'failed', errorCode: outcome.errorCode };
      await dispatch(updatePhoto(biodataId, croppedUri, { studioJob }));
    } else if (outcome.kind === 'done') {
      // `useStudio` stays as it is: the family compares both photos and chooses.
      const studioUri = buildPhotoUri(biodataId, device.createId());
      const studioJob: StudioJob = { ...job, state: 'done' };
      await dispatch(
        updatePhoto(biodataId, croppedUri, { studioUri, studioJob }, new Map([[studioUri, outcome.jpeg]])),
      );
    }
  };
}

/** Runs a job for the current photo, whichever screen is open. Never rejects. */
export function startStudioJob(biodataId: string): AppThunk {
  return async (dispatch, getState, { studio, studioControllers, photos, device, monitor }) => {
    const croppedUri = selectBiodata(getState(), biodataId)?.photo?.croppedUri;
    const { installId, aiConsentGiven } = getState().settings;
    if (!studio || !croppedUri || !aiConsentGiven || studioControllers.has(biodataId)) return;

    const controller = new AbortController();
    const { signal } = controller;
    studioControllers.set(biodataId, controller);
    const job: StudioJob = {
      jobId: device.createId(),
      state: 'uploading',
      errorCode: null,
      startedAt: new Date().toISOString(),
    };
    function showProgress(changes: Partial<StudioJob>): void {
      if (!signal.aborted) dispatch(studioJobChanged({ biodataId, job: { ...job, ...changes } }));
    }

    showProgress({ state: 'uploading' });
    try {
      const jpeg = await photos.read(croppedUri);
      if (!jpeg) throw new Error('The file of croppedUri is missing');
      await dispatch(updatePhoto(biodataId, croppedUri, { studioJob: job }));
      const request = {
        installId,
        idempotencyKey: job.jobId,
        jpeg,
        signal,
        onUploaded: () => showProgress({ state: 'processing' }),
      };
      const outcome = await monitor.traceTask('studio.job', () => runJob(studio, request));
      await dispatch(storeOutcome(biodataId, croppedUri, job, outcome));
      if (!signal.aborted) dispatch(studioJobCleared(biodataId));
    } catch (error) {
      monitor.reportError(error);
      showProgress({ state: 'failed', errorCode: 'storage' });
    } finally {
      if (!signal.aborted) studioControllers.delete(biodataId);
    }
  };
}

export function cancelStudioJob(biodataId: string, croppedUri: string): AppThunk {
  return (dispatch) => {
    dispatch(abortStudioJob(biodataId));
    return dispatch(updatePhoto(biodataId, croppedUri, { studioJob: null }));
  };
}
