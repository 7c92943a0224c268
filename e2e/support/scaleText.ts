import type { Page } from '@playwright/test';
import type { TextProps } from 'react-native';

interface Fiber {
  return: Fiber | null;
  memoizedProps: TextProps | null;
}

/**
 * Applies a phone's text size setting, which react-native-web ignores. Chromium honours
 * text-size-adjust only with `isMobile`. useWindowDimensions still reports a fontScale of 1.
 */
export async function scaleText(page: Page, fontScale: number): Promise<void> {
  await page.addInitScript((requestedScale) => {
    // maxFontSizeMultiplier and allowFontScaling do not reach the DOM, so they are read from React.
    function getMaxScale(element: HTMLElement): number {
      const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
      for (let fiber: Fiber | null = fiberEntry?.[1]; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
      }
      return Infinity;
    }

    new MutationObserver(() => {
      for (const element of document.querySelectorAll<HTMLElement>('[dir], input, textarea')) {
        if (element.style.getPropertyValue('text-size-adjust')) continue;
        const scale = Math.min(requestedScale, getMaxScale(element));
        element.style.setProperty('text-size-adjust', `${scale * 100}%`);
      }
    }).observe(document, { childList: true, subtree: true });
  }, fontScale);
}
