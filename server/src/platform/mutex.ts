/** Returns a function that runs its operations one at a time, in the order of the calls. It is not reentrant. */
export function createMutex() {
  let lastOperation = Promise.resolve();
  const ignoreOutcome = () => undefined;

  return <Result>(operation: () => Promise<Result>): Promise<Result> => {
    const result = lastOperation.then(operation);
    lastOperation = result.then(ignoreOutcome, ignoreOutcome);
    return result;
  };
}
