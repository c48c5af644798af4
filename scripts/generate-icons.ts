// Extracts the Material Symbols Rounded paths that the keyboard and the app draw.
import { readFileSync, writeFileSync } from 'node:fs';

import { ICON_NAMES } from './iconNames';

const OUTPUT_PATH = 'modules/keyboard/assets/icons.json';

function readPathData(iconName: string): string {
  const svg = readFileSync(`node_modules/@material-symbols/svg-400/rounded/${iconName}.svg`, 'utf8');
  const pathData = /<path d="([^"]+)"/.exec(svg)?.[1];
  if (pathData === undefined) throw new Error(`The SVG file for iconName "${iconName}" has no path element`);
  return pathData;
}

const pathDataByName = Object.fromEntries(ICON_NAMES.map((iconName) => [iconName, readPathData(iconName)]));
writeFileSync(OUTPUT_PATH, `${JSON.stringify(pathDataByName, null, 2)}\n`);
