import { setTimeout } from 'node:timers/promises';

const TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 20;

/** Polls until `assertCondition` stops throwing. After the timeout, its last error is thrown. */
export async function waitUntil(assertCondition: () => void) {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  for (;;) {
    try {
      return assertCondition();
    } catch (error) {
      if (Date.now() > deadlineMs) throw error;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}
