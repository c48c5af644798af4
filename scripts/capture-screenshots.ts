// Writes the README's images. Playwright runs this file, and starts the preview for it.

import type { Page } from '@playwright/test';

import { test } from '../test/e2e/support/fixtures';
import type { OpenAppOptions, PhoneDriver } from '../test/e2e/support/PhoneDriver';
import { SAMPLE_CLIPS, SAMPLE_CONFIGURATION } from './screenshots/sampleValues';
import { writeContactSheet } from './screenshots/writeContactSheet';

interface Scene extends OpenAppOptions {
  /** The label of the test field's type to choose, which opens the keyboard. */
  fieldType?: string;
  /** The node ids of the keys to tap. */
  keyIds?: string[];
}

const COLUMN_COUNT = 4;
// Long enough for fades to end, and for the simulated recognizer to report several words.
const SETTLE_TIME_MS = 2_000;

const KEYBOARD_SCENES: Scene[] = [
  { fieldType: 'Terminal', keyIds: ['ctrl'] },
  { fieldType: 'Text', keyIds: [...'rocket'] },
  { fieldType: 'Terminal', keyIds: ['symbols'] },
  { fieldType: 'Text', keyIds: ['language'], storedValues: { configuration: SAMPLE_CONFIGURATION }, isPremium: true },
  { fieldType: 'Text', keyIds: ['editPanel'] },
  { fieldType: 'Text', keyIds: ['clipboardPanel'], storedValues: { clipboard: SAMPLE_CLIPS } },
  {
    fieldType: 'Text',
    keyIds: ['emojiPanel'],
    storedValues: { emojiPrefs: { recents: [...'👍🔥🚀✅🎉👀🐛🙏'], skinTone: 'none' } },
  },
  { fieldType: 'Text', keyIds: ['voicePanel'], device: { microphonePermission: 'granted' } },
];

const APP_SCENES: Scene[] = [
  { fieldType: 'Terminal', keyIds: [...'make', 'escape', 'ctrl', 'c', 'alt', 'tab'] },
  { path: '/function-row' },
  { path: '/macro/saveAndQuit' },
  { path: '/appearance' },
].map((scene) => ({ ...scene, storedValues: { configuration: SAMPLE_CONFIGURATION }, isPremium: true }));

async function showScene(page: Page, phone: PhoneDriver, scene: Scene): Promise<void> {
  await phone.openApp(scene);
  if (scene.fieldType !== undefined) await phone.app.getByRole('radio', { name: scene.fieldType }).tap();
  await phone.keyboard.tapKeys(...(scene.keyIds ?? []));
  await page.waitForTimeout(SETTLE_TIME_MS);
  await page.evaluate(() => document.fonts.ready);
}

for (const colorScheme of ['light', 'dark'] as const) {
  for (const [name, scenes] of Object.entries({ keyboard: KEYBOARD_SCENES, app: APP_SCENES })) {
    const outputPath = `docs/images/${name}-${colorScheme}.png`;

    test(`writes ${outputPath}`, async ({ browser, page, phone }) => {
      await page.setViewportSize({ width: 412, height: 800 });
      await page.emulateMedia({ colorScheme });
      const images: Buffer[] = [];
      for (const scene of scenes) {
        await showScene(page, phone, scene);
        images.push(await (name === 'keyboard' ? phone.keyboard.area : page).screenshot());
      }
      await writeContactSheet(browser, images, COLUMN_COUNT, outputPath);
    });
  }
}
