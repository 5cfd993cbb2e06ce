/** Returns a function that runs each step once those before it have ended, however they ended. */
export function oneAtATime() {
  let previous: Promise<unknown> = Promise.resolve();
  return <T>(step: () => Promise<T>): Promise<T> => {
    const result = previous.then(step);
    previous = result.catch(() => {});
    return result;
  };
}
