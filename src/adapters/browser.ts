import * as WebBrowser from 'expo-web-browser';
import { colors } from '@/constants/tokens';

interface SessionOptions {
  /** Lets the page see that the visitor is already signed in to it in the system browser. */
  sharesCookies?: boolean;
}

export interface Browser {
  /** On Android this resolves as soon as the page opens. */
  openPage(url: string): Promise<void>;
  /** Resolves with the URL that returned to the app, or null when the page was closed. */
  openSession(url: string, returnUrl: string, options?: SessionOptions): Promise<string | null>;
}

export const expoBrowser: Browser = {
  async openPage(url) {
    await WebBrowser.openBrowserAsync(url, { controlsColor: colors.brand });
  },
  async openSession(url, returnUrl, { sharesCookies = false } = {}) {
    // An ephemeral session skips the iOS prompt that asks to share Safari's cookies.
    const options = { preferEphemeralSession: !sharesCookies };
    const result = await WebBrowser.openAuthSessionAsync(url, returnUrl, options);
    return result.type === 'success' ? result.url : null;
  },
};
