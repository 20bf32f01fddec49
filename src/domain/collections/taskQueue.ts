type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/**
 * Returns a function that runs tasks one at a time, in call order. A rejection
 * reaches the caller of that task and does not stop later tasks.
 */
export function createTaskQueue(): EnqueueTask {
  let previousTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = previousTask.then(task);
    previousTask = Promise.allSettled([result]);
    return result;
  };
}
