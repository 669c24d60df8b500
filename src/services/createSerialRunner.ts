/** Runs never overlap: all requests during one run share the next one. */
interface SerialRunner<Result> {
  /** Resolves to the result of a run that starts after this call. */
  requestRun(): Promise<Result>;
  /** Waits for the runs that have been requested so far. */
  waitForRuns(): Promise<unknown>;
}

/** `runTask` must not reject, or no later run would start. */
export function createSerialRunner<Result>(
  runTask: () => Promise<Result>,
): SerialRunner<Result> {
  let latestRun: Promise<unknown> = Promise.resolve();
  let queuedRun: Promise<Result> | null = null;

  function startQueuedRun(): Promise<Result> {
    queuedRun = null;
    return runTask();
  }

  return {
    requestRun() {
      queuedRun ??= latestRun.then(startQueuedRun);
      latestRun = queuedRun;
      return queuedRun;
    },
    waitForRuns: () => latestRun,
  };
}
