import { act, renderHook } from '@testing-library/react-native';
import { useBackupTask } from '../useBackupTask';

/** Starts a task that yields once and then calls `writeRows`. */
function startTask() {
  const hook = renderHook(useBackupTask);
  const writeRows = jest.fn();
  let completion;
  act(() => {
    completion = hook.result.current.runTask(async reportProgress => {
      await reportProgress({ step: 'merging', fraction: 0.5 });
      writeRows();
    });
  });
  return { ...hook, writeRows, waitForCompletion: () => act(() => completion) };
}

it('continues a task after it has yielded', async () => {
  const { writeRows, waitForCompletion } = startTask();

  await waitForCompletion();

  expect(writeRows).toHaveBeenCalledTimes(1);
});

it('ends a cancelled task without an error', async () => {
  const { result, writeRows, waitForCompletion } = startTask();

  act(() => result.current.cancelTask());
  await waitForCompletion();

  expect(writeRows).not.toHaveBeenCalled();
  expect(result.current).toMatchObject({ isRunning: false, error: null });
});

it('ends the task when its screen closes', async () => {
  const { unmount, writeRows, waitForCompletion } = startTask();

  unmount();
  await waitForCompletion();

  expect(writeRows).not.toHaveBeenCalled();
});
