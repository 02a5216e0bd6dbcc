import { buildConfig } from './buildConfig';
import type { Host } from './host';
import { createMonitor, type SentrySdk } from './monitoring/createMonitor';
import { createHttpStudio } from './studio/httpStudio';

type RemoteServices = Pick<Host, 'monitor' | 'studio' | 'feedbackEmail'>;

/** Returns the parts of a host whose addresses come from `buildConfig`. */
export function createRemoteServices(loadSentrySdk: () => Promise<SentrySdk>): RemoteServices {
  const { appVersion, feedbackEmail, sentryDsn, studioUrl } = buildConfig;
  return {
    monitor: createMonitor({ dsn: sentryDsn, appVersion, loadSdk: loadSentrySdk }),
    studio: studioUrl ? createHttpStudio(studioUrl) : null,
    feedbackEmail,
  };
}
