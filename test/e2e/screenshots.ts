// Writes every state to output/screenshots/<variant>/<state>.png. It asserts nothing about looks.
import type { AppDriver } from './AppDriver';
import { test } from './fixtures';
import { ALL_STATES, ANIMATION_SETTLE_MS } from './states';

const PHONES = [
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
];
const LARGE_FONT_SCALE = 1.5;

/** React Native Web ignores the system font scale. Text with allowFontScaling off is skipped. */
function enlargeText(app: AppDriver): Promise<void> {
  return app.page.evaluate((scale) => {
    const elements = [...document.querySelectorAll<HTMLElement>('[dir], input, textarea')]
      .filter(
        (element) =>
          !element.closest(
            '[role=toolbar], [role=banner] [role=heading], [aria-label="Chart view"]',
          ),
      )
      .map((element) => ({ element, style: getComputedStyle(element) }))
      .filter(({ style }) => /Nunito|SpaceMono/.test(style.fontFamily))
      .map(({ element, style }) => ({
        element,
        fontSize: parseFloat(style.fontSize),
        lineHeight: parseFloat(style.lineHeight),
      }));
    for (const { element, fontSize, lineHeight } of elements) {
      element.style.fontSize = `${fontSize * scale}px`;
      element.style.lineHeight = `${lineHeight * scale}px`;
    }
  }, LARGE_FONT_SCALE);
}

for (const { width, height, insets } of PHONES) {
  for (const [name, arrangeState] of Object.entries(ALL_STATES)) {
    test(`${name} at ${width}`, async ({ app, page }) => {
      const saveScreenshot = async (variant: string, delayMs: number): Promise<void> => {
        await page.waitForTimeout(delayMs);
        await page.screenshot({ path: `output/screenshots/${width}-${variant}/${name}.png` });
      };

      await page.setViewportSize({ width, height });
      await app.session.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await arrangeState(app);
      await saveScreenshot('light', ANIMATION_SETTLE_MS);
      await page.emulateMedia({ colorScheme: 'dark' });
      await saveScreenshot('dark', 200);
      await enlargeText(app);
      await saveScreenshot('large-text', 200);
    });
  }
}
