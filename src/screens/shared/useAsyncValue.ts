import { useEffect, useState } from 'react';
import { useHost } from './appContext';

export interface AsyncValue<Value> {
  /** The latest value that loaded. It stays while its replacement loads. */
  value: Value | undefined;
  hasFailed: boolean;
  retry(): void;
}

/** Calls `load`, which must be memoized, whenever it changes. A superseded result is ignored. */
export function useAsyncValue<Value>(load: () => Promise<Value>): AsyncValue<Value> {
  const { monitor } = useHost();
  const [state, setState] = useState<{ value?: Value; hasFailed: boolean }>({ hasFailed: false });
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    load().then(
      (value) => {
        if (isCurrent) setState({ value, hasFailed: false });
      },
      (error: unknown) => {
        if (!isCurrent) return;
        monitor.reportError(error);
        setState({ hasFailed: true });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [attempt, load, monitor]);

  return { value: state.value, hasFailed: state.hasFailed, retry: () => setAttempt(attempt + 1) };
}
