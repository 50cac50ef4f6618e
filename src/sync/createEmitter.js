/** A listener that throws is reported to onError, and the remaining listeners still run. */
export function createEmitter(onError) {
  const listeners = new Set();

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },

    emit(event) {
      listeners.forEach((listener) => {
        try {
          listener(event);
        } catch (error) {
          onError(error);
        }
      });
    },
  };
}
