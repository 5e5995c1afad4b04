import { formatSortableTime } from '../../../src/domain/zoned-time';

test("a zone that the phone does not know is shown in the phone's own", () => {
  const ownZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  expect(formatSortableTime(0, 'Mars/Olympus')).toBe(
    formatSortableTime(0, ownZone),
  );
});

test('a zone that the phone lists only under its former name keeps its time', () => {
  const { DateTimeFormat } = Intl;
  const spy = jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((locale, options) => {
      if (options.timeZone === 'Asia/Kolkata') {
        throw new RangeError('Incorrect timeZone information provided');
      }
      return new DateTimeFormat(locale, options);
    });

  const text = formatSortableTime(0, 'Asia/Kolkata');
  spy.mockRestore();

  expect(text).toBe('1970-01-01 05:30');
});
