import type { Span, StartSpanOptions } from '@sentry/core';
import type { Monitor } from '../host';
import { createSentryOptions, type SentryOptions } from './sentryOptions';

/** The part of a Sentry SDK that the monitor uses. */
export interface SentrySdk {
  initSentry(options: SentryOptions): void;
  captureException(error: unknown): void;
  startInactiveSpan(options: StartSpanOptions): Span;
}

interface MonitorConfig {
  dsn: string | undefined;
  appVersion: string;
  loadSdk(): Promise<SentrySdk>;
}

const SPAN_STATUS_OK = { code: 1 } as const;
const SPAN_STATUS_ERROR = { code: 2, message: 'internal_error' } as const;

export function createMonitor({ dsn, appVersion, loadSdk }: MonitorConfig): Monitor {
  let initializedSdk: Promise<SentrySdk> | undefined;

  /** Runs `report` once the SDK has loaded. A failure of the SDK must not reach the app. */
  function runWithSdk(report: (sdk: SentrySdk) => void): void {
    initializedSdk?.then(report).catch(() => {});
  }

  return {
    startReporting(installId) {
      if (!dsn || initializedSdk) return;
      initializedSdk = loadSdk();
      runWithSdk((sdk) => sdk.initSentry(createSentryOptions(dsn, { appVersion, installId })));
    },

    reportError(error) {
      runWithSdk((sdk) => sdk.captureException(error));
    },

    async traceTask(name, task) {
      const startTime = new Date();
      let hasSucceeded = false;
      try {
        const result = await task();
        hasSucceeded = true;
        return result;
      } finally {
        const endTime = new Date();
        runWithSdk((sdk) =>
          sdk
            .startInactiveSpan({ name, op: 'task', startTime })
            .setStatus(hasSucceeded ? SPAN_STATUS_OK : SPAN_STATUS_ERROR)
            .end(endTime),
        );
      }
    },
  };
}
