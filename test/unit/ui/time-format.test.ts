import { createTimeFormat } from '../../../src/i18n/time-format';

const KOLKATA_MORNING = Date.parse('2027-05-20T08:00+05:30');

function createPhoneFormat(timeZone, now = Date.parse('2027-06-01T12:00Z')) {
  return createTimeFormat({
    getTimeZone: () => timeZone,
    getWallTime: () => now,
  });
}

describe('formatDateTime', () => {
  test('omits the zone when it is the zone of the phone', () => {
    const { formatDateTime } = createPhoneFormat('Asia/Kolkata');
    expect(formatDateTime(KOLKATA_MORNING, 'Asia/Kolkata')).toBe(
      '20 May 08:00',
    );
  });

  test('omits the zone when the phone uses an alias of it', () => {
    const { formatDateTime } = createPhoneFormat('Asia/Calcutta');
    expect(formatDateTime(KOLKATA_MORNING, 'Asia/Kolkata')).toBe(
      '20 May 08:00',
    );
  });

  test('keeps the wall time and names the zone on a phone in another zone', () => {
    const { formatDateTime } = createPhoneFormat('America/New_York');
    expect(formatDateTime(KOLKATA_MORNING, 'Asia/Kolkata')).toBe(
      '20 May 08:00 GMT+5:30',
    );
  });

  test.each([
    ['2027-03-13T09:00-05:00', '13 Mar 09:00'],
    ['2027-03-15T09:00-04:00', '15 Mar 09:00'],
  ])('follows daylight saving time at %s', (isoTime, expected) => {
    const { formatDateTime } = createPhoneFormat('America/New_York');
    expect(formatDateTime(Date.parse(isoTime), 'America/New_York')).toBe(
      expected,
    );
  });

  test('writes midnight as 00:00', () => {
    const { formatDateTime } = createPhoneFormat('UTC');
    expect(formatDateTime(Date.parse('2027-05-20T00:00Z'), 'UTC')).toBe(
      '20 May 00:00',
    );
  });

  test('adds the year when it is not the current one', () => {
    const { formatDateTime } = createPhoneFormat(
      'Asia/Kolkata',
      Date.parse('2028-02-01T12:00Z'),
    );
    expect(formatDateTime(KOLKATA_MORNING, 'Asia/Kolkata')).toBe(
      '20 May 2027 08:00',
    );
  });
});
