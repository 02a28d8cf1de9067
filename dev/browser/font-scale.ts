import { Dimensions } from 'react-native';

/**
 * Imitates a phone's text size setting, which browsers lack. Call it before the app renders,
 * so that its listener changes each window size before the app's listeners read it.
 */
export function createFontScaleSetter(): (fontScale: number) => void {
  const style = document.head.appendChild(document.createElement('style'));
  let currentScale = 1;
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = currentScale;
  });

  return (fontScale) => {
    currentScale = fontScale;
    // Icons are text with aria-hidden, and do not scale on a phone.
    style.textContent =
      fontScale === 1
        ? ''
        : `[dir=auto]:not([aria-hidden]) { zoom: ${fontScale} }
           input[dir=auto] { min-height: ${46 / fontScale}px }`;
    visualViewport?.dispatchEvent(new Event('resize'));
  };
}
