import { useRef, useState } from 'react';

/**
 * Tracks the promise that `action` returns, and ignores calls until it settles.
 *
 * @param {() => unknown} [action] Called without arguments.
 * @returns {{ isPending: boolean, runAction: () => Promise<void> }}
 */
export function useAsyncAction(action) {
  const [isPending, setIsPending] = useState(false);
  // State alone would admit a second press that arrives before the next render.
  const isPendingRef = useRef(false);

  async function runAction() {
    if (isPendingRef.current) return;
    const result = action?.();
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

  return { isPending, runAction };
}
