import * as WebBrowser from 'expo-web-browser';
import { colors } from '@/constants/tokens';

export interface Browser {
  /** On Android this resolves as soon as the page opens. */
  openPage(url: string): Promise<void>;
  /** Resolves with the URL that returned to the app, or null when the page was closed. */
  openSession(url: string, returnUrl: string): Promise<string | null>;
}

export const expoBrowser: Browser = {
  async openPage(url) {
    await WebBrowser.openBrowserAsync(url, { controlsColor: colors.brand });
  },
  async openSession(url, returnUrl) {
    // An ephemeral session skips the iOS prompt that asks to share Safari's cookies.
    const options = { preferEphemeralSession: true };
    const result = await WebBrowser.openAuthSessionAsync(url, returnUrl, options);
    return result.type === 'success' ? result.url : null;
  },
};
