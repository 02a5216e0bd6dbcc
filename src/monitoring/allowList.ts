// Every event is rebuilt from the properties named here, so anything else that an SDK adds is dropped.
import type { ErrorEvent, Event, Exception, StackFrame, TransactionEvent } from '@sentry/core';

export type EventTags = { appVersion: string; installId: string };

const HERMES_BUNDLE_PATTERN = /(index\.android\.bundle|main\.jsbundle)$/;
const WEB_CHUNK_PATTERN = /[\w-]+-[0-9a-f]{32}\.js$/;
const ERROR_TYPE_PATTERN = /^[A-Za-z]*(Error|Exception|Rejection)$/;
const TASK_NAME_PATTERN = /^[a-z][A-Za-z.-]*$/;

/**
 * Keeps positions in the app's bundles. `error.stack` starts with `message`, whose lines Sentry
 * can parse as frames, so a frame whose file name occurs in `message` is dropped too.
 */
function rebuildFrames(frames: readonly StackFrame[], message: string): StackFrame[] {
  return frames.flatMap(({ filename = '', lineno, colno = 0 }) => {
    const hermesBundleName = HERMES_BUNDLE_PATTERN.exec(filename)?.[0];
    const bundleName = hermesBundleName ?? WEB_CHUNK_PATTERN.exec(filename)?.[0];
    if (!bundleName || message.includes(bundleName)) return [];
    // Hermes counts columns from 0, and Sentry from 1.
    return [{ filename: `app:///${bundleName}`, lineno, colno: hermesBundleName ? colno + 1 : colno }];
  });
}

function rebuildException({ type = '', value = '', mechanism, stacktrace }: Exception): Exception {
  return {
    type: ERROR_TYPE_PATTERN.test(type) ? type : 'Error',
    mechanism: { type: 'generic', handled: mechanism?.handled },
    stacktrace: { frames: rebuildFrames(stacktrace?.frames ?? [], String(value)) },
  };
}

function rebuildCommonProperties({ event_id, timestamp }: Event, tags: EventTags): Event {
  return { event_id, timestamp, platform: 'javascript', release: tags.appVersion, tags };
}

export function rebuildErrorEvent(event: ErrorEvent, tags: EventTags): ErrorEvent {
  return {
    ...rebuildCommonProperties(event, tags),
    type: undefined,
    level: event.level,
    exception: { values: event.exception?.values?.map(rebuildException) },
  };
}

/** Returns `null`, which drops the event, unless its name is a constant such as `export.pdf`. */
export function rebuildTransactionEvent(event: TransactionEvent, tags: EventTags): TransactionEvent | null {
  const { transaction = '', start_timestamp, contexts } = event;
  if (!contexts?.trace || !TASK_NAME_PATTERN.test(transaction)) return null;
  const { trace_id, span_id, status } = contexts.trace;
  return {
    ...rebuildCommonProperties(event, tags),
    type: 'transaction',
    transaction,
    start_timestamp,
    contexts: { trace: { trace_id, span_id, op: 'task', status: status === 'ok' ? 'ok' : 'internal_error' } },
  };
}
