export function splitIntoBatches<T>(values: T[], batchSize: number): T[][] {
  return Array.from(
    { length: Math.ceil(values.length / batchSize) },
    (_, index) => values.slice(index * batchSize, (index + 1) * batchSize),
  );
}
