import { chromium, type FullConfig } from '@playwright/test';

import { getLaunchOptions } from './chromium';
import { PhoneDriver } from './PhoneDriver';

// Covers the first bundle, and a Kotlin build that starts with an empty Maven repository.
const START_TIMEOUT_MS = 900_000;

/** Opens the preview once, so that no test's timeout includes a build. */
export default async function waitForPreview(config: FullConfig): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const page = await browser.newPage({ baseURL: config.projects[0]?.use.baseURL });
    page.setDefaultTimeout(START_TIMEOUT_MS);
    await new PhoneDriver(page).openApp();
  } finally {
    await browser.close();
  }
}
