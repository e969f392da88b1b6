// Renders the icons, the splash image and Android's widget preview from the SVG files here.
// Usage: npx tsx assets/renderImages.ts <chromium_path>
import { chromium, type Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

const PRIMARY = '#FF7A66';
const ON_PRIMARY = '#1C0A06';
// A launcher may mask an adaptive icon to a circle of 61% of its width.
const ADAPTIVE_LOGO_SCALE = 0.58;

const ICONS = [
  { fileName: 'icon.png', color: ON_PRIMARY, background: PRIMARY, logoScale: 1 },
  { fileName: 'adaptive-icon.png', color: ON_PRIMARY, logoScale: ADAPTIVE_LOGO_SCALE },
  { fileName: 'monochrome-icon.png', color: 'white', logoScale: ADAPTIVE_LOGO_SCALE },
  { fileName: 'splash-icon.png', color: PRIMARY, logoScale: 1 },
];

const WIDGET_PREVIEW_PATH =
  '../modules/home-widget/android/src/main/res/drawable-nodpi/home_widget_preview.png';

async function saveScreenshot(page: Page, relativePath: string, sizePx: number): Promise<void> {
  await page.setViewportSize({ width: sizePx, height: sizePx });
  await page.screenshot({ path: path.join(__dirname, relativePath), omitBackground: true });
}

async function renderImages(executablePath: string | undefined): Promise<void> {
  const browser = await chromium.launch({ executablePath });
  const page = await browser.newPage();

  const logoSvg = readFileSync(path.join(__dirname, 'logo.svg'), 'utf8');
  for (const { fileName, color, background = 'transparent', logoScale } of ICONS) {
    await page.setContent(`
      <style>
        body { margin: 0; background: ${background}; }
        svg { display: block; color: ${color}; scale: ${logoScale}; }
      </style>
      ${logoSvg}`);
    await saveScreenshot(page, fileName, 1024);
  }

  await page.goto(pathToFileURL(path.join(__dirname, 'widget-preview.svg')).href);
  await saveScreenshot(page, WIDGET_PREVIEW_PATH, 492);

  await browser.close();
}

void renderImages(process.argv[2]);
