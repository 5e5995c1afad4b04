const WARNING_PATTERN =
  /(?:External network resource|Google API) requested!(?:\s+- URL: "(.*)")?/;

/** Throws if the emulators' `log` shows that a function requested a non-local URL. */
export function assertNoExternalRequest(log: string): void {
  const match = log.match(WARNING_PATTERN);
  if (match) {
    throw new Error(
      `A Cloud Function requested an external URL: ${match[1] ?? 'unknown'}`,
    );
  }
}
