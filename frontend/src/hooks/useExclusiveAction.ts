import { useRef, useState } from 'react';

type ExclusiveAction = { isRunning: boolean; runAction: () => void };

/**
 * Ignores further calls while a promise returned by `action` is pending.
 * `action` reports its own failures: a rejection is not caught here.
 */
export function useExclusiveAction(action: () => unknown): ExclusiveAction {
  const [isRunning, setIsRunning] = useState(false);
  // State updates after the next render, which is too late for two presses in one frame.
  const isRunningRef = useRef(false);

  function setRunning(value: boolean): void {
    isRunningRef.current = value;
    setIsRunning(value);
  }

  function runAction(): void {
    if (isRunningRef.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;
    setRunning(true);
    void result.finally(() => setRunning(false));
  }

  return { isRunning, runAction };
}
