import { useEffect, useEffectEvent } from 'react';

/** A longer gap means that the earlier characters were stray key presses. */
const MAX_KEY_INTERVAL_MS = 1000;
const TERMINATOR_KEYS = ['Enter', 'Tab'];

/**
 * Reads a handheld scanner that types a code and then Enter or Tab. It listens on the window, so
 * that no field needs the focus and a tablet shows no on-screen keyboard.
 */
export function useScannerInput(onScan: (code: string) => void, isEnabled: boolean): void {
  const reportCode = useEffectEvent(onScan);

  useEffect(() => {
    if (!isEnabled) return;
    let code = '';
    let lastKeyTime = 0;

    function readKey(event: KeyboardEvent): void {
      if (event.timeStamp - lastKeyTime > MAX_KEY_INTERVAL_MS) code = '';
      lastKeyTime = event.timeStamp;
      if (code && TERMINATOR_KEYS.includes(event.key)) {
        // Otherwise the scanner's Enter presses the button that was tapped last.
        event.preventDefault();
        event.stopPropagation();
        reportCode(code);
        code = '';
      } else if (event.key.length === 1 && !event.ctrlKey && !event.metaKey) {
        if (event.key !== ' ') code += event.key;
        else if (code) event.preventDefault();
      }
    }

    window.addEventListener('keydown', readKey, { capture: true });
    return () => window.removeEventListener('keydown', readKey, { capture: true });
  }, [isEnabled]);
}
