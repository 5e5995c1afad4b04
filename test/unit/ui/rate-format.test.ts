import { createI18n } from '../../../src/i18n/create-i18n';
import { formatRate } from '../../../src/i18n/rate-format';

test.each([
  [83.3, '83.3%'],
  [100, '100.0%'],
  [0, '0.0%'],
  [null, '–'],
])('formatRate(%j) is %j', (rate, expected) => {
  expect(formatRate(createI18n().t, rate)).toBe(expected);
});
