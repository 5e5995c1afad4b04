import { formatSortableTime } from '../../../src/domain/zoned-time';

test("a zone that the phone does not know is shown in the phone's own", () => {
  const ownZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  expect(formatSortableTime(0, 'Mars/Olympus')).toBe(
    formatSortableTime(0, ownZone),
  );
});
