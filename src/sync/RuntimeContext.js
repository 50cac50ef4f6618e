import { createContext, useContext } from 'react';

const RuntimeContext = createContext(null);

export function RuntimeProvider({ runtime, children }) {
  return <RuntimeContext value={runtime}>{children}</RuntimeContext>;
}

export function useRuntime() {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime must be called inside a RuntimeProvider');
  return runtime;
}
