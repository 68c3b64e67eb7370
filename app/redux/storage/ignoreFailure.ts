/** For cleanup, whose failure wastes space but must not fail the operation. */
export async function ignoreFailure(cleanup: Promise<unknown>): Promise<void> {
  await cleanup.catch(() => undefined);
}
