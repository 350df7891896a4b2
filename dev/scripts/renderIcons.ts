// Renders the icons and the splash image in assets/ from assets/mark.svg. Run: npx tsx dev/scripts/renderIcons.ts
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { COLORS } from '../../src/constants/theme';
import { findChromiumPath } from './environment';

const ASSET_DIRECTORY = path.join(__dirname, '../../assets');
const NAVY_GROUND = `background: linear-gradient(135deg, ${COLORS.light.hero}, ${COLORS.light.heroEnd})`;
const WHITE_SILHOUETTE = 'filter: brightness(0) invert(1)';

/** `scale` is the size of the mark's canvas relative to the image. Android shows only the inner 61 % of a launcher icon. */
const IMAGES = [
  { fileName: 'icon.png', size: 1024, scale: 0.96, style: NAVY_GROUND },
  { fileName: 'adaptive-icon.png', size: 1024, scale: 0.62, style: '' },
  { fileName: 'monochrome-icon.png', size: 1024, scale: 0.62, style: WHITE_SILHOUETTE },
  { fileName: 'notification-icon.png', size: 96, scale: 1.2, style: WHITE_SILHOUETTE },
  { fileName: 'splash-icon.png', size: 1024, scale: 1, style: '' },
];

async function renderIcons(): Promise<void> {
  const markSvg = readFileSync(path.join(ASSET_DIRECTORY, 'mark.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  const page = await browser.newPage();
  for (const { fileName, size, scale, style } of IMAGES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<div style="position: fixed; inset: 0; ${style}"><div style="scale: ${scale}">${markSvg}</div></div>`,
    );
    await page.screenshot({ path: path.join(ASSET_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
