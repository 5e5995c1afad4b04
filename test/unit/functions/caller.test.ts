import { allowAnonymous } from '../../../functions/src/callable';

test.each([
  ['203.0.113.7', '203.0.113.7'],
  ['198.51.100.1, 203.0.113.7', '203.0.113.7'],
  [undefined, 'unknown'],
])('X-Forwarded-For %j identifies the caller as %s', (header, ipAddress) => {
  const call = { rawRequest: { get: () => header } };

  expect(allowAnonymous(call)).toEqual({ ipAddress });
});
