import { useRef, useState } from 'react';
import { MAX_BIODATA_COUNT } from '../../biodata/limits';
import { ERRORS } from '../../i18n/messages/common';
import { BiodataLimitError } from '../../store/library';
import { hideToast, showToast } from '../../ui/toast';
import { useTranslate } from '../../ui/translation';
import { useHost } from './appContext';

export interface TaskRunner {
  /** The name of the task that is running. */
  runningTask: string | null;
  /** Ignored while another task runs, so a double tap acts once. A failure becomes a toast. `name` is traced. */
  runTask(name: string, task: () => Promise<unknown>): Promise<void>;
}

export function useTaskRunner(): TaskRunner {
  const translate = useTranslate();
  const { device, monitor } = useHost();
  const [runningTask, setRunningTask] = useState<string | null>(null);
  const isRunning = useRef(false);

  function showFailure(error: unknown): void {
    if (error instanceof BiodataLimitError) {
      showToast({ tone: 'error', message: translate(ERRORS.biodataLimit, { limit: MAX_BIODATA_COUNT }) });
      return;
    }
    monitor.reportError(error);
    showToast({
      tone: 'error',
      message: translate(device.isStorageFullError(error) ? ERRORS.storageFull : ERRORS.failed),
    });
  }

  async function runTask(name: string, task: () => Promise<unknown>): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setRunningTask(name);
    hideToast();
    try {
      await monitor.traceTask(name, task);
    } catch (error) {
      showFailure(error);
    } finally {
      isRunning.current = false;
      setRunningTask(null);
    }
  }

  return { runningTask, runTask };
}
