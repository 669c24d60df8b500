import { useEffect, useRef, useState } from 'react';
import { yieldToUi } from '../sync/cycleContext';
import { convertToBackupError, type BackupError } from './BackupError';
import type { Progress, ReportProgress } from './progress';

export interface BackupTask {
  isRunning: boolean;
  progress: Progress | null;
  /** The failure of the latest run. */
  error: BackupError | null;
  runTask(
    task: (reportProgress: ReportProgress) => Promise<void>,
  ): Promise<void>;
  cancelTask(): void;
}

/** Runs an export or a step of a restore. Leaving the screen cancels it. */
export function useBackupTask(): BackupTask {
  const [isRunning, setIsRunning] = useState(false);
  const [progress, setProgress] = useState<Progress | null>(null);
  const [error, setError] = useState<BackupError | null>(null);
  const abortController = useRef<AbortController>(null);

  useEffect(() => () => abortController.current?.abort(), []);

  return {
    isRunning,
    progress,
    error,
    cancelTask: () => abortController.current?.abort(),
    async runTask(task) {
      abortController.current = new AbortController();
      const { signal } = abortController.current;
      setIsRunning(true);
      setError(null);
      try {
        await task(currentProgress => {
          setProgress(currentProgress);
          return yieldToUi(signal);
        });
      } catch (cause) {
        setError(
          signal.aborted ? null : convertToBackupError(cause, 'unknown'),
        );
      }
      setIsRunning(false);
      setProgress(null);
    },
  };
}
