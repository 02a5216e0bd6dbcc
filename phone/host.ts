import { buildConfig } from '../src/buildConfig';
import type { Host } from '../src/host';
import { createMonitor } from '../src/monitoring/createMonitor';
import { createHttpStudio } from '../src/studio/httpStudio';
import { device } from './device';
import { files } from './files';
import { imagePicker } from './imagePicker';
import { journal } from './journal';
import { photos } from './photos';
import { printer } from './printer';
import { records } from './records';
import { SheetFrame } from './SheetFrame';

export function createPhoneHost(): Host {
  const { appVersion, feedbackEmail, sentryDsn, studioUrl } = buildConfig;
  return {
    records,
    journal,
    photos,
    imagePicker,
    files,
    printer,
    SheetFrame,
    device,
    monitor: createMonitor({ dsn: sentryDsn, appVersion, loadSdk: () => import('./sentry') }),
    studio: studioUrl ? createHttpStudio(studioUrl) : null,
    feedbackEmail,
  };
}
