/** The most recently queued operation of each key, with its rejection handled. */
const lastOperationByKey = new Map<string, Promise<unknown>>();

/** Runs the operations that share `key` one after another, within this process. */
export async function runSerialized<Result>(key: string, runOperation: () => Promise<Result>): Promise<Result> {
  const operation = Promise.resolve(lastOperationByKey.get(key)).then(runOperation);
  const settledOperation = operation.catch(() => undefined);
  lastOperationByKey.set(key, settledOperation);

  await settledOperation;
  if (lastOperationByKey.get(key) === settledOperation) lastOperationByKey.delete(key);
  return operation;
}
