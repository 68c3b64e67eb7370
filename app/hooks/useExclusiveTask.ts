import { useRef, useState } from 'react';

interface ExclusiveTask {
  isRunning: boolean;
  /** Ignores `task` while an earlier one runs, so a double tap acts once. */
  runTask: (task: () => Promise<unknown>) => Promise<void>;
}

export function useExclusiveTask(): ExclusiveTask {
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the render that `setIsRunning` schedules.
  const isRunningRef = useRef(false);

  async function runTask(task: () => Promise<unknown>): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    await task().finally(() => {
      isRunningRef.current = false;
      setIsRunning(false);
    });
  }

  return { isRunning, runTask };
}
