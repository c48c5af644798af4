import type { Locator, Page } from '@playwright/test';

import { DEVICE_STATE_KEY, type DeviceState, STORE_KEY_PREFIX } from '../../../dev/device/DeviceState';
import { KeyboardDriver } from './KeyboardDriver';

export interface OpenAppOptions {
  /** The route; `/` by default. */
  path?: string;
  /** Values by store key. A string is stored as it is, and any other value as JSON. */
  storedValues?: Record<string, unknown>;
  /** Setup is complete unless this overrides it. */
  device?: Partial<DeviceState>;
  /** Stores the entitlement and gives the store account the purchase. */
  isPremium?: boolean;
}

const PREMIUM_ENTITLEMENT = { premium: true, purchaseToken: 'token', verifiedAt: '2027-01-01T00:00:00.000Z' };

/** Drives the simulated phone of the development entry. */
export class PhoneDriver {
  /** The app's screens, without the keyboard and the system dialogs. */
  readonly app: Locator;
  readonly testField: Locator;
  readonly keyLog: Locator;
  readonly keyboard: KeyboardDriver;

  constructor(private readonly page: Page) {
    this.app = page.locator('.phone > main');
    this.testField = this.app.locator('.key-log-field:visible');
    this.keyLog = this.app.getByTestId('keyLog').filter({ visible: true });
    this.keyboard = new KeyboardDriver(page);
  }

  /** Replaces everything that is stored, loads the app and waits for the keyboard host. */
  async openApp(options: OpenAppOptions = {}): Promise<void> {
    await this.loadApp(options);
    await this.keyboard.waitForHost();
  }

  /** Like `openApp`, but does not wait for the keyboard host. */
  async loadApp({ path = '/', storedValues, device, isPremium = false }: OpenAppOptions = {}): Promise<void> {
    const values = { ...(isPremium && { entitlement: PREMIUM_ENTITLEMENT }), ...storedValues };
    const deviceState = { isKeyboardEnabled: true, isKeyboardSelected: true, isPremiumOwned: isPremium, ...device };
    const items: Record<string, string> = { [DEVICE_STATE_KEY]: JSON.stringify(deviceState) };
    for (const [key, value] of Object.entries<unknown>(values)) {
      items[STORE_KEY_PREFIX + key] = typeof value === 'string' ? value : JSON.stringify(value);
    }

    // Metro's status page has the app's origin and runs no script.
    await this.page.goto('/status');
    await this.page.evaluate((storageItems) => {
      localStorage.clear();
      for (const [key, value] of Object.entries(storageItems)) localStorage.setItem(key, value);
    }, items);
    await this.page.goto(path);
  }

  /** Follows the link on Home that has `title`. */
  async openScreen(title: string): Promise<void> {
    await this.app.getByRole('button', { name: new RegExp(`^${title}`) }).click();
  }

  /** Goes back to Home and opens the keyboard on its test field. */
  async returnToTestField(): Promise<void> {
    await this.app.getByRole('button', { name: 'Back', exact: true }).click();
    await this.testField.click();
  }

  async setDeviceState(change: Partial<DeviceState>): Promise<void> {
    await this.page.evaluate(
      ([key, changedFields]) => {
        const state = JSON.parse(localStorage.getItem(key) ?? '{}');
        localStorage.setItem(key, JSON.stringify({ ...state, ...changedFields }));
        window.dispatchEvent(new StorageEvent('storage', { key }));
      },
      [DEVICE_STATE_KEY, change] as const,
    );
    await this.keyboard.waitUntilIdle();
  }

  /** Resolves to null when `key` has no value. */
  async readStoredValue(key: string): Promise<unknown> {
    return JSON.parse(
      (await this.page.evaluate((name) => localStorage.getItem(name), STORE_KEY_PREFIX + key)) ?? 'null',
    );
  }

  /** Selects and copies the text of `field`. The event is dispatched, because a browser never copies a password. */
  async copyFieldText(field: Locator): Promise<void> {
    await field.selectText();
    await field.dispatchEvent('copy');
    await this.keyboard.waitUntilIdle();
  }

  async chooseInSystemDialog(label: string): Promise<void> {
    await this.page.locator('.system-dialog').getByRole('button', { name: label, exact: true }).click();
  }
}
