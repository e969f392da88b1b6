import { test as previewTest } from '../support/fixtures';

const ANIMATION_SETTLE_MS = 700;
const HOME_BUTTON_INSETS = { top: 20, bottom: 0 };
const NOTCH_INSETS = { top: 47, bottom: 34 };

type CaptureScreen = (name: string, settleMs?: number) => Promise<void>;

/** react-native-safe-area-context reads the insets from the padding of a hidden element. */
function overrideSafeAreaInsets({ top, bottom }: typeof NOTCH_INSETS) {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(`[style*="safe-area-inset"] { padding: ${top}px 0 ${bottom}px !important }`);
  document.adoptedStyleSheets.push(sheet);
}

export const test = previewTest.extend<{ captureScreen: CaptureScreen }>({
  captureScreen: async ({ page, viewport }, runTest) => {
    const { width = 0, height = 0 } = viewport ?? {};
    await page.addInitScript(
      overrideSafeAreaInsets,
      height > 800 ? NOTCH_INSETS : HOME_BUTTON_INSETS,
    );

    await runTest(async (name, settleMs = ANIMATION_SETTLE_MS) => {
      await page.waitForTimeout(settleMs);
      await page.screenshot({ path: `screenshots/${width}x${height}/${name}.png` });
    });
  },
});
