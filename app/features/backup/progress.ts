import type { ValidationListener } from '@data/backup/validateRecords';

const YIELD_INTERVAL_MS = 100;

export interface BackupProgress {
  /** Text for the user. */
  label: string;
  /** Of the whole operation, in 0..1. */
  fraction: number;
}

export type BackupProgressListener = (progress: BackupProgress) => void;

/**
 * Reports the start of a step, and returns a listener that maps the step's own
 * progress to `startFraction..endFraction`, once for each whole percent.
 */
export function startProgressStep(
  onProgress: BackupProgressListener,
  label: string,
  [startFraction, endFraction]: [number, number],
): (stepFraction: number) => void {
  let reportedPercent: number | undefined;
  function reportProgress(stepFraction: number): void {
    const fraction =
      startFraction + stepFraction * (endFraction - startFraction);
    const percent = Math.round(fraction * 100);
    if (percent !== reportedPercent) {
      reportedPercent = percent;
      onProgress({ label, fraction: percent / 100 });
    }
  }
  reportProgress(0);
  return reportProgress;
}

/** Lets the screen render during a long computation on the JavaScript thread. */
export function createYieldingListener(
  listener: (fraction: number) => void,
): ValidationListener {
  let yieldedAt = Date.now();
  return async fraction => {
    listener(fraction);
    if (Date.now() - yieldedAt >= YIELD_INTERVAL_MS) {
      await new Promise<void>(resolve => setTimeout(resolve));
      yieldedAt = Date.now();
    }
  };
}
