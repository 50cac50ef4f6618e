/** A promise with its `resolve` function, for holding an operation at a chosen point. */
export function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve) => {
    deferred.resolve = resolve;
  });
  return deferred;
}
