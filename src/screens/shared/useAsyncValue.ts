import { useEffect, useState } from 'react';
import { useHost } from './appContext';

export interface AsyncValue<Value> {
  /** The latest value that loaded. It stays while its replacement loads. */
  value: Value | undefined;
  isLoading: boolean;
  hasFailed: boolean;
  retry(): void;
}

interface Outcome<Value> {
  /** The function that produced this outcome. */
  load?: () => Promise<Value>;
  value?: Value;
  hasFailed: boolean;
}

/** Calls `load`, which must be memoized, whenever it changes. A superseded result is ignored. */
export function useAsyncValue<Value>(load: () => Promise<Value>): AsyncValue<Value> {
  const { monitor } = useHost();
  const [state, setState] = useState<Outcome<Value>>({ hasFailed: false });
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    load().then(
      (value) => {
        if (isCurrent) setState({ load, value, hasFailed: false });
      },
      (error: unknown) => {
        if (!isCurrent) return;
        monitor.reportError(error);
        setState({ load, hasFailed: true });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [attempt, load, monitor]);

  const { value, hasFailed } = state;
  return { value, isLoading: state.load !== load, hasFailed, retry: () => setAttempt(attempt + 1) };
}
