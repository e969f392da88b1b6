// Renders the icons and the splash image from logo.svg.
// Usage: npx tsx assets/renderImages.ts <chromium_path>
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const IMAGE_SIZE_PX = 1024;
const PRIMARY = '#FF7A66';
const ON_PRIMARY = '#1C0A06';
// A launcher may mask an adaptive icon to a circle of 61% of its width.
const ADAPTIVE_LOGO_SCALE = 0.58;

const IMAGES = [
  { fileName: 'icon.png', color: ON_PRIMARY, background: PRIMARY, logoScale: 1 },
  { fileName: 'adaptive-icon.png', color: ON_PRIMARY, logoScale: ADAPTIVE_LOGO_SCALE },
  { fileName: 'monochrome-icon.png', color: 'white', logoScale: ADAPTIVE_LOGO_SCALE },
  { fileName: 'splash-icon.png', color: PRIMARY, logoScale: 1 },
];

async function renderImages(executablePath: string | undefined): Promise<void> {
  const logoSvg = readFileSync(path.join(__dirname, 'logo.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX } });
  for (const { fileName, color, background = 'transparent', logoScale } of IMAGES) {
    await page.setContent(`
      <style>
        body { margin: 0; background: ${background}; }
        svg { display: block; color: ${color}; scale: ${logoScale}; }
      </style>
      ${logoSvg}`);
    await page.screenshot({ path: path.join(__dirname, fileName), omitBackground: true });
  }
  await browser.close();
}

void renderImages(process.argv[2]);
