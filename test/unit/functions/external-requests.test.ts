import { assertNoExternalRequest } from '../../../dev/emulators/external-requests';

test.each(['External network resource requested!', 'Google API requested!'])(
  'the warning "%s" fails with its URL',
  warning => {
    const log = `⚠  ${warning}\n   - URL: "https://service.test/path"\n`;

    expect(() => assertNoExternalRequest(log)).toThrow(
      'https://service.test/path',
    );
  },
);

test('a log without such a warning passes', () => {
  expect(() =>
    assertNoExternalRequest('✔  All emulators ready!'),
  ).not.toThrow();
});
