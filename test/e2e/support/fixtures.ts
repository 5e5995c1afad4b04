import {
  test as baseTest,
  expect,
  type ConsoleMessage,
} from '@playwright/test';
import { RoomDriver } from './room-driver';

const EXPECTED_CONSOLE_ERRORS = [
  // A phone is offline, or the server has refused a request.
  /^Failed to load resource/,
  /Could not reach Cloud Firestore backend/,
  /cleardot\.gif.*Content Security Policy/,
  // A reply that the gateway dropped has no headers.
  /us-central1.*blocked by CORS policy/,
];

// The app catches unexpected exceptions and logs them as warnings.
const CAUGHT_PROGRAMMING_ERROR = /^(Type|Reference|Range|Syntax)Error/;

function isPageError(message: ConsoleMessage): boolean {
  const text = message.text();
  return message.type() === 'error'
    ? !EXPECTED_CONSOLE_ERRORS.some(pattern => pattern.test(text))
    : CAUGHT_PROGRAMMING_ERROR.test(text);
}

export { expect };

export const test = baseTest.extend<{ room: RoomDriver }>({
  async page({ page }, runTest) {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.stack ?? error.message));
    page.on('console', message => {
      if (isPageError(message)) {
        errors.push(message.text());
      }
    });
    await runTest(page);
    expect(errors, 'page errors').toEqual([]);
  },

  async room({ page, baseURL }, runTest) {
    await page.goto('/harness.html');
    await runTest(new RoomDriver(page, baseURL!));
  },
});
