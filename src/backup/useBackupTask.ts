import { useEffect, useRef, useState } from 'react';
import { yieldToUi } from '../sync/cycleContext';
import { convertToBackupError, type BackupError } from './BackupError';
import type { Progress, ReportProgress } from './progress';

interface TaskState {
  isRunning: boolean;
  progress: Progress | null;
  /** The failure of the latest run. */
  error: BackupError | null;
}

export interface BackupTask extends TaskState {
  runTask(
    task: (reportProgress: ReportProgress) => Promise<void>,
  ): Promise<void>;
  /** Resets the state at once. The task ends at its next `reportProgress`. */
  cancelTask(): void;
}

const IDLE_STATE: TaskState = { isRunning: false, progress: null, error: null };

/** Runs an export or a step of a restore. Leaving the screen cancels it. */
export function useBackupTask(): BackupTask {
  const [state, setState] = useState(IDLE_STATE);
  const abortController = useRef<AbortController>(null);

  useEffect(() => () => abortController.current?.abort(), []);

  return {
    ...state,
    cancelTask() {
      abortController.current?.abort();
      setState(IDLE_STATE);
    },
    async runTask(task) {
      abortController.current = new AbortController();
      const { signal } = abortController.current;

      function publishState(changes: Partial<TaskState>): void {
        if (!signal.aborted) {
          setState({ ...IDLE_STATE, ...changes });
        }
      }

      publishState({ isRunning: true });
      try {
        await task(progress => {
          publishState({ isRunning: true, progress });
          return yieldToUi(signal);
        });
        publishState({ isRunning: false });
      } catch (error) {
        publishState({ error: convertToBackupError(error, 'unknown') });
      }
    },
  };
}
