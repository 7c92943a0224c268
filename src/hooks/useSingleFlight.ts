import { useRef } from 'react';

/**
 * Ignores calls while an earlier one runs: a second tap can arrive before the button re-renders as
 * disabled. `mutateAsync` reports its own errors through its mutation's state.
 */
export function useSingleFlight<Input>(
  mutateAsync: (input: Input) => Promise<unknown>,
): (input: Input) => void {
  const isRunning = useRef(false);
  return (input) => {
    if (isRunning.current) return;
    isRunning.current = true;
    void Promise.allSettled([mutateAsync(input)]).then(() => (isRunning.current = false));
  };
}
