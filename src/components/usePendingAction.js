import { useRef, useState } from 'react';

/** Ignores further calls while the promise that `action` returned is pending. */
export function usePendingAction(action) {
  const [isPending, setIsPending] = useState(false);
  // State alone would let two taps within one render through.
  const isPendingRef = useRef(false);

  async function runAction() {
    if (isPendingRef.current) return;
    const result = action();
    if (typeof result?.then !== 'function') return;

    isPendingRef.current = true;
    setIsPending(true);
    try {
      await result;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return [runAction, isPending];
}
