interface FaultInjector<Operation extends string> {
  /** Every operation so far, in order. */
  operations: Operation[];
  /** Makes the next `operation` reject, after `skipCount` successful ones. */
  failNext(operation: Operation, skipCount?: number): void;
  /** Makes each of `operations` reject until `clearFaults`. */
  failAlways(...operations: Operation[]): void;
  /** Lets `operationCount` operations run and rejects the rest, like a killed process. */
  failAfter(operationCount: number): void;
  /** Suspends each `operation` until the returned function is called. */
  pause(operation: Operation): () => void;
  clearFaults(): void;
  /** Called by a fake at the start of each operation. */
  beginOperation(operation: Operation): Promise<void>;
}

export function createFaultInjector<
  Operation extends string,
>(): FaultInjector<Operation> {
  const operations: Operation[] = [];
  const skipCounts = new Map<Operation, number>();
  const failingOperations = new Set<Operation>();
  const pauses = new Map<Operation, Promise<void>>();
  let remainingCount = Infinity;

  function consumeFault(operation: Operation): boolean {
    const skipCount = skipCounts.get(operation) ?? Infinity;
    skipCounts.set(operation, skipCount === 0 ? Infinity : skipCount - 1);
    remainingCount -= 1;
    return (
      skipCount === 0 || remainingCount < 0 || failingOperations.has(operation)
    );
  }

  return {
    operations,
    failNext(operation, skipCount = 0) {
      skipCounts.set(operation, skipCount);
    },
    failAlways(...names) {
      names.forEach(name => failingOperations.add(name));
    },
    failAfter(operationCount) {
      remainingCount = operationCount;
    },
    pause(operation) {
      let resume = () => {};
      pauses.set(operation, new Promise(resolve => (resume = resolve)));
      return () => {
        pauses.delete(operation);
        resume();
      };
    },
    clearFaults() {
      skipCounts.clear();
      failingOperations.clear();
      remainingCount = Infinity;
    },
    async beginOperation(operation) {
      operations.push(operation);
      await pauses.get(operation);
      if (consumeFault(operation)) {
        throw new Error(`Injected fault (operation=${operation})`);
      }
    },
  };
}
