import type { Browser } from '@playwright/test';

/** Writes the PNG `images` to `outputPath` as one grid, with rounded corners on a transparent background. */
export async function writeContactSheet(
  browser: Browser,
  images: Buffer[],
  columnCount: number,
  outputPath: string,
): Promise<void> {
  const page = await browser.newPage({ deviceScaleFactor: 1 });
  await page.setContent(`
    <style>
      main { display: inline-grid; grid-template-columns: repeat(${columnCount}, auto); gap: 24px; padding: 2px; }
      img { border-radius: 14px; outline: 1px solid #7f899e80; }
    </style>
    <main>${images.map((image) => `<img src="data:image/png;base64,${image.toString('base64')}">`).join('')}</main>
  `);
  await page.locator('main').screenshot({ path: outputPath, omitBackground: true });
  await page.close();
}
