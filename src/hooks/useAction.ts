import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getFailureCode, logError, type FailureCode } from '../services/errors';
import { useDialog } from './useDialog';

type Task = () => unknown;

/** Resolves to the code of the error that `task` throws, or to null. */
async function catchFailure(task: Task): Promise<FailureCode | null> {
  try {
    await task();
    return null;
  } catch (error) {
    const failure = getFailureCode(error);
    if (failure === 'unexpected') {
      logError(error);
    }
    return failure;
  }
}

/** Runs one task at a time and keeps its progress and failure for the screen to show. */
export function useAction(onFailure?: (failure: FailureCode) => void) {
  const { t } = useTranslation();
  const [isPending, setIsPending] = useState(false);
  const [failure, setFailure] = useState<FailureCode | null>(null);
  // A second tap can arrive before `isPending` has rendered.
  const isRunning = useRef(false);

  async function runTask(task: Task): Promise<void> {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setIsPending(true);
    setFailure(null);
    const taskFailure = await catchFailure(task);
    isRunning.current = false;
    setIsPending(false);
    setFailure(taskFailure);
    if (taskFailure) {
      onFailure?.(taskFailure);
    }
  }

  return {
    runTask,
    isPending,
    failure,
    errorMessage: failure && t(`failure.${failure}`),
    clearFailure: useCallback(() => setFailure(null), []),
  };
}

/** For controls that have no room for an inline error. */
export function useFailureDialog(): (failure: FailureCode) => void {
  const { t } = useTranslation();
  const showDialog = useDialog();
  return useCallback(
    failure =>
      showDialog({
        type: 'message',
        title: t('common.failed'),
        message: t(`failure.${failure}`),
      }),
    [showDialog, t],
  );
}

/** A stable function that runs a task without re-rendering, and shows its failure in a dialog. */
export function useTaskRunner(): (task: Task) => Promise<void> {
  const showFailure = useFailureDialog();
  return useCallback(
    async task => {
      const failure = await catchFailure(task);
      if (failure) {
        showFailure(failure);
      }
    },
    [showFailure],
  );
}
