import { dedupeIntegration, globalHandlersIntegration, init } from '@sentry/browser';
import type { SentryOptions } from '../src/monitoring/sentryOptions';

export { captureException, startInactiveSpan } from '@sentry/browser';

export function initSentry(options: SentryOptions): void {
  init({ ...options, integrations: [globalHandlersIntegration(), dedupeIntegration()] });
}
