// Draws the launcher icon's layers and the splash image: a function row with a locked modifier above an Fn key.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import themes from '../modules/keyboard/assets/themes.json';
import { getLaunchOptions } from '../test/e2e/support/chromium';

const OUTPUT_DIRECTORY: string = 'assets';
const FONT_PATH: string = 'modules/keyboard/assets/fonts/JetBrainsMono-Bold.ttf';
const IMAGE_SIZE_PX: number = 1024;

// An adaptive icon layer is 108 dp square. A launcher shows at most the central 72 dp, and always the central 66 dp circle.
const LAYER_VIEW_BOX: string = '0 0 108 108';
const VISIBLE_VIEW_BOX: string = '18 18 72 72';

type ArtworkColors = Record<'key' | 'keyEdge' | 'label' | 'functionKey' | 'modifier', string>;

function drawKeys({ key, keyEdge, label, functionKey, modifier }: ArtworkColors): string {
  const functionRow = [functionKey, modifier, functionKey].map(
    (fill, index) => `<rect x="${33 + index * 15}" y="33" width="12" height="9" rx="3" fill="${fill}"/>`,
  );
  return `${functionRow.join('')}
    <rect x="33" y="47" width="42" height="28" rx="6.5" fill="${keyEdge}"/>
    <rect x="33" y="45" width="42" height="27.5" rx="6.5" fill="${key}"/>
    <text x="54" y="65.6" font-family="Keycap" font-size="19" text-anchor="middle" fill="${label}">Fn</text>`;
}

function listImages(): { fileName: string; viewBox: string; content: string }[] {
  const { light, dark } = themes;
  const keys = drawKeys({
    key: light.key,
    keyEdge: dark.primary,
    label: light.primary,
    functionKey: dark.primary,
    modifier: light.modifier,
  });
  const keyMask = drawKeys({ key: 'white', keyEdge: 'white', label: 'black', functionKey: 'white', modifier: 'white' });
  return [
    {
      fileName: 'icon.png',
      viewBox: VISIBLE_VIEW_BOX,
      content: `<rect width="108" height="108" fill="${light.primary}"/>${keys}`,
    },
    { fileName: 'icon-foreground.png', viewBox: LAYER_VIEW_BOX, content: keys },
    {
      fileName: 'icon-monochrome.png',
      viewBox: LAYER_VIEW_BOX,
      content: `<mask id="keys">${keyMask}</mask><rect width="108" height="108" mask="url(#keys)"/>`,
    },
    {
      fileName: 'splash-icon.png',
      viewBox: VISIBLE_VIEW_BOX,
      content: `<circle cx="54" cy="54" r="36" fill="${light.primary}"/>${keys}`,
    },
  ];
}

async function generateAppIcons(): Promise<void> {
  const fontUrl = `data:font/ttf;base64,${readFileSync(FONT_PATH, 'base64')}`;
  const style = `<style>@font-face { font-family: Keycap; src: url(${fontUrl}) } body { margin: 0 }</style>`;
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const page = await browser.newPage({ viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX } });
    for (const { fileName, viewBox, content } of listImages()) {
      await page.setContent(`${style}<svg viewBox="${viewBox}">${content}</svg>`);
      await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${fileName}`, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void generateAppIcons();
