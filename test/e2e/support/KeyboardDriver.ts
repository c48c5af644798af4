import { expect, type Locator, type Page } from '@playwright/test';

import { SHOW_NODE_EVENT } from '../../../dev/host/protocol';

// Longer than the largest long-press delay that the settings allow.
const LONG_PRESS_MS = 1_000;
const NODE_TIMEOUT_MS = 20_000;

/** Drives the Kotlin keyboard with pointer events. docs/replay.md lists the node ids. */
export class KeyboardDriver {
  /** The keyboard with the navigation bar, or the notice that replaces it. */
  readonly area: Locator;
  readonly canvas: Locator;

  constructor(private readonly page: Page) {
    this.area = page.locator('.keyboard');
    this.canvas = this.area.locator('canvas');
  }

  /** Its accessible name is the node's label, and its accessible description is the node's state. */
  getNode(nodeId: string): Locator {
    return this.area.locator(`[data-node-id=${JSON.stringify(nodeId)}]`);
  }

  async tapKey(nodeId: string): Promise<void> {
    await (await this.showNode(nodeId)).click();
    await this.waitUntilIdle();
  }

  async tapKeys(...nodeIds: string[]): Promise<void> {
    for (const nodeId of nodeIds) await this.tapKey(nodeId);
  }

  async doubleTapKey(nodeId: string): Promise<void> {
    await (await this.showNode(nodeId)).dblclick();
    await this.waitUntilIdle();
  }

  async longPressKey(nodeId: string): Promise<void> {
    await (await this.showNode(nodeId)).click({ delay: LONG_PRESS_MS });
    await this.waitUntilIdle();
  }

  /** Puts a finger on the key, independently of the pointer that taps. The returned function lifts it. */
  async holdKey(nodeId: string): Promise<() => Promise<void>> {
    const center = await (
      await this.showNode(nodeId)
    ).evaluate((element) => {
      const { left, top, width, height } = element.getBoundingClientRect();
      return { x: left + width / 2, y: top + height / 2 };
    });
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [center] });
    await this.waitUntilIdle();
    return async () => {
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
      await this.waitUntilIdle();
    };
  }

  /** The node ids of the function row in order, including pinned keys and those that are scrolled out of view. */
  async readFunctionRow(): Promise<string[]> {
    await this.waitUntilIdle();
    // The row's keys follow its list node: first the pinned ones, then those that the list scrolls.
    const scrollingKey = '[data-scroll-container-id=functionRow]';
    await this.getNode('functionRow').waitFor();
    return this.area
      .locator(`[data-node-id=functionRow] ~ :is(${scrollingKey}, :has(~ ${scrollingKey}))`)
      .evaluateAll((keys) => keys.map((key) => String(key.dataset.nodeId)));
  }

  /** Waits until the host has answered every request. */
  async waitUntilIdle(): Promise<void> {
    await this.page.locator('.keyboard[aria-busy=false]').waitFor({ state: 'attached' });
  }

  /** Waits for the host to start, and throws its reason when it has failed. */
  async waitForHost(): Promise<void> {
    const hostState = await this.page
      .locator('.keyboard:not([data-host-state=starting])')
      .getAttribute('data-host-state');
    if (hostState !== 'ready') throw new Error(`hostState is ${hostState}: ${await this.area.textContent()}`);
    await this.waitUntilIdle();
  }

  /** Scrolls the node into view. It retries, because some nodes appear only after a background task. */
  async showNode(nodeId: string): Promise<Locator> {
    const node = this.getNode(nodeId);
    await expect(async () => {
      await this.page.evaluate(({ type, detail }) => window.dispatchEvent(new CustomEvent(type, { detail })), {
        type: SHOW_NODE_EVENT,
        detail: nodeId,
      });
      await this.waitUntilIdle();
      expect(await node.isVisible(), `the keyboard has a visible node "${nodeId}"`).toBe(true);
    }).toPass({ timeout: NODE_TIMEOUT_MS });
    return node;
  }
}
