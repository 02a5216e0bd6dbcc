import { jest } from '@jest/globals';
import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;
const TIMEOUT_MS = 20_000;

/**
 * Retries `assertion` until it passes. Testing Library's `waitFor` would run the fake timers ahead of
 * Chromium, and so time out the sheet's requests; here they never run faster than real time.
 */
export async function waitUntil<Result>(assertion: () => Result | Promise<Result>): Promise<Result> {
  for (let elapsedMs = 0; ; elapsedMs += POLL_INTERVAL_MS) {
    try {
      return await assertion();
    } catch (error) {
      if (elapsedMs >= TIMEOUT_MS) throw error;
    }
    await setTimeout(POLL_INTERVAL_MS);
    jest.advanceTimersByTime(POLL_INTERVAL_MS);
  }
}
