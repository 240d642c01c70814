// Renders the app icons and splash images from constants/logo.ts.
import { chromium } from '@playwright/test';

import { getLaunchOptions } from './chromium';

import { renderLogo } from '@/pdf/handoffHtml';
import { LIGHT_CHART_PALETTE } from '@/styles/chartPalettes';
import { LIGHT_TOKENS } from '@/styles/colorTokens';

const SIZE = 1024;
const { heading, onFill, accent } = LIGHT_TOKENS;

// Android masks an adaptive icon and a splash image to a circle, so those logos are smaller.
const IMAGES = [
  {
    name: 'icon',
    logo: renderLogo(onFill, accent),
    logoWidth: '68%',
    background: `linear-gradient(${LIGHT_CHART_PALETTE.sky.join(',')})`,
  },
  { name: 'adaptive-icon', logo: renderLogo(onFill, accent), logoWidth: '46%' },
  { name: 'monochrome-icon', logo: renderLogo(onFill, onFill), logoWidth: '46%' },
  { name: 'splash-light', logo: renderLogo(heading, accent), logoWidth: '70%' },
  { name: 'splash-dark', logo: renderLogo(onFill, accent), logoWidth: '70%' },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  for (const { name, logo, logoWidth, background = 'none' } of IMAGES) {
    await page.setContent(
      `<body style="display: grid; place-items: center; height: 100vh; margin: 0; background: ${background}">
        <div style="width: ${logoWidth}; line-height: 0">${logo.text}</div>
      </body>`,
    );
    await page.screenshot({
      path: `assets/images/${name}.png`,
      omitBackground: background === 'none',
    });
  }
  await browser.close();
}

void generateIcons();
