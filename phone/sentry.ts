import { dedupeIntegration, init, reactNativeErrorHandlersIntegration } from '@sentry/react-native';
import type { SentryOptions } from '../src/monitoring/sentryOptions';

export { captureException, startInactiveSpan } from '@sentry/react-native';

export function initSentry(options: SentryOptions): void {
  init({
    ...options,
    // The native SDKs send events and sessions that never pass through `beforeSend`.
    enableNative: false,
    integrations: [reactNativeErrorHandlersIntegration(), dedupeIntegration()],
  });
}
