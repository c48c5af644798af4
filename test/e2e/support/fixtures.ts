import { test as baseTest, expect } from '@playwright/test';

import type { KeyboardDriver } from './KeyboardDriver';
import { PhoneDriver } from './PhoneDriver';

export { expect };

export const test = baseTest.extend<{ phone: PhoneDriver; keyboard: KeyboardDriver }>({
  keyboard: ({ phone }, runTest) => runTest(phone.keyboard),
  phone: async ({ page }, runTest) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await runTest(new PhoneDriver(page));
    expect(pageErrors).toEqual([]);
  },
});
