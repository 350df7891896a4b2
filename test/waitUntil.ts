import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;

/** Polls until `condition` holds. The timeout only bounds a failing test. */
export async function waitUntil(condition: () => boolean, timeoutMs = 30_000): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (!condition()) {
    if (Date.now() > deadline) throw new Error(`Condition is still false after ${timeoutMs} ms: ${condition}`);
    await sleep(POLL_INTERVAL_MS);
  }
}
