import { existsSync } from 'node:fs';
import path from 'node:path';
import { env } from 'node:process';

import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const PHONE_OPTIONS = {
  viewport: { width: 412, height: 915 },
  hasTouch: true,
  locale: 'en-US',
} satisfies BrowserContextOptions;

function findChromiumOnPath(): string | undefined {
  return (env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find(existsSync);
}

export function getLaunchOptions(): LaunchOptions {
  const executablePath = env.CHROMIUM_PATH ?? findChromiumOnPath();
  if (executablePath === undefined) throw new Error('Chromium is required: put it on PATH or set CHROMIUM_PATH.');
  return { executablePath };
}
