import type { Options } from '@sentry/core';
import { type EventTags, rebuildErrorEvent, rebuildTransactionEvent } from './allowList';

export type SentryOptions = Pick<
  Options,
  | 'dsn'
  | 'release'
  | 'sendDefaultPii'
  | 'sendClientReports'
  | 'maxBreadcrumbs'
  | 'defaultIntegrations'
  | 'tracesSampleRate'
  | 'tracePropagationTargets'
  | 'beforeSend'
  | 'beforeSendTransaction'
>;

/** The options that both SDKs share. Each host adds the integrations that catch its crashes. */
export function createSentryOptions(dsn: string, tags: EventTags): SentryOptions {
  return {
    dsn,
    release: tags.appVersion,
    sendDefaultPii: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    defaultIntegrations: false,
    tracesSampleRate: 1,
    tracePropagationTargets: [],
    beforeSend: (event) => rebuildErrorEvent(event, tags),
    beforeSendTransaction: (event) => rebuildTransactionEvent(event, tags),
  };
}
