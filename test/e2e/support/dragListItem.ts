import type { Locator } from '@playwright/test';

/** Longer than the delay after which a held drag handle starts a drag. */
const HOLD_TIME_MS = 600;

/** Drags the handle at `fromIndex` onto the one at `toIndex`. The caller drops it with `page.mouse.up()`. */
export async function dragListItem(handles: Locator, fromIndex: number, toIndex: number): Promise<void> {
  const page = handles.page();
  await handles.nth(fromIndex).hover();
  const target = await handles.nth(toIndex).boundingBox();
  if (target === null) throw new Error(`The handle at toIndex ${toIndex} is not visible`);
  await page.mouse.down();
  await page.waitForTimeout(HOLD_TIME_MS);
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 12 });
}
