/** Returns a function that runs each task once the previous one has settled. */
export function createSerialRunner(): (task: () => Promise<void>) => Promise<void> {
  let lastResult = Promise.resolve();
  return function runTask(task) {
    lastResult = lastResult.then(task, task);
    return lastResult;
  };
}
