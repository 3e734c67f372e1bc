// Draws assets/images/*.png from the crest geometry. Run it with `npm run icons`.
import { chromium } from '@playwright/test';

import { getGameIconPath } from '@/assets/getGameIconPath';
import { CREST, CREST_ICON_TRANSFORM } from '@/constants/crest';
import { DEFAULT_GAME_ICONS } from '@/constants/gameIcons';
import { colors, defaultWarbandColors } from '@/constants/theme';
import { getLaunchOptions } from '@/e2e/support/browser';

const IMAGE_SIZE = 1024;

function drawHorn(color: string): string {
  const path = getGameIconPath(DEFAULT_GAME_ICONS.app, DEFAULT_GAME_ICONS.unknown);
  return `<path d="${path}" fill="${color}" transform="${CREST_ICON_TRANSFORM}"/>`;
}

const COLOR_CREST = `
  <path d="${CREST.outerPath}" fill="${colors.accent}" stroke="${colors.outline}"
    stroke-width="${CREST.outlineWidth}" stroke-linejoin="round"/>
  <path d="${CREST.fieldPath}" fill="${defaultWarbandColors.color}"/>
  <path d="${CREST.shadePath}" opacity="${CREST.shadeOpacity}"/>${drawHorn(colors.accent)}`;

const MONOCHROME_CREST = `
  <path d="${CREST.outerPath}${CREST.fieldPath}" fill-rule="evenodd"/>${drawHorn('black')}`;

// Android masks an adaptive icon to its central 61%, so those crests are smaller.
const IMAGES = [
  {
    name: 'icon',
    crest: COLOR_CREST,
    height: '78%',
    background: `radial-gradient(${colors.surfaceShadow}, ${colors.background} 80%)`,
  },
  { name: 'adaptive-icon', crest: COLOR_CREST, height: '52%', background: 'none' },
  { name: 'monochrome-icon', crest: MONOCHROME_CREST, height: '52%', background: 'none' },
];

async function generateAppIcons(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const { name, crest, height, background } of IMAGES) {
    await page.setContent(`
      <body style="margin: 0; height: 100vh; display: flex; align-items: center; justify-content: center; background: ${background}">
        <svg height="${height}" viewBox="0 0 ${CREST.width} ${CREST.height}">${crest}</svg>
      </body>`);
    await page.screenshot({
      path: `assets/images/${name}.png`,
      omitBackground: background === 'none',
    });
  }
  await browser.close();
}

void generateAppIcons();
