/** Gives a function that runs async tasks one after another. A task that fails does not hold up the next. */
export function createTurns() {
  let last = Promise.resolve();
  return function inTurn(task) {
    const result = last.then(task);
    last = result.catch(() => {});
    return result;
  };
}
