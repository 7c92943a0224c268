import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

/** Each method returns the function that undoes it. */
export interface Display {
  maximizeBrightness(): () => void;
  keepAwake(tag: string): () => void;
}

// Calls run in order, so that a quick return to the screen never saves full brightness as the
// visitor's own level. A failed call is ignored: the entry code is still shown.
let brightnessQueue: Promise<unknown> = Promise.resolve();

function enqueueBrightnessChange(change: () => Promise<void>): void {
  brightnessQueue = brightnessQueue.then(change).catch(() => undefined);
}

export const expoDisplay: Display = {
  maximizeBrightness() {
    let savedBrightness: number | undefined;
    enqueueBrightnessChange(async () => {
      savedBrightness = await Brightness.getBrightnessAsync();
      await Brightness.setBrightnessAsync(1);
    });
    return () =>
      enqueueBrightnessChange(async () => {
        if (Platform.OS === 'android') await Brightness.restoreSystemBrightnessAsync();
        else if (savedBrightness !== undefined)
          await Brightness.setBrightnessAsync(savedBrightness);
      });
  },
  keepAwake(tag) {
    // Both calls reject on Android when the activity is already gone.
    activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => void deactivateKeepAwake(tag).catch(() => undefined);
  },
};
