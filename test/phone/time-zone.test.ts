import { NativeModules } from 'react-native';

import { createTimeZoneReader } from '../../native/time-zone';

const resolveOptions = jest.spyOn(
  Intl.DateTimeFormat.prototype,
  'resolvedOptions',
);

function setTimeZone(systemName: string, intlName = systemName) {
  NativeModules.RNLocalize.getTimeZone = () => systemName;
  resolveOptions.mockClear().mockReturnValue({ timeZone: intlName });
}

test('returns the name that Intl resolves', () => {
  setTimeZone('Asia/Kolkata', 'Asia/Calcutta');
  const getTimeZone = createTimeZoneReader();

  expect(getTimeZone()).toBe('Asia/Calcutta');
});

test('queries Intl once while the zone is unchanged', () => {
  setTimeZone('Asia/Kolkata');
  const getTimeZone = createTimeZoneReader();

  getTimeZone();
  getTimeZone();

  expect(resolveOptions).toHaveBeenCalledTimes(1);
});

test('follows a change of the system zone', () => {
  setTimeZone('Asia/Kolkata');
  const getTimeZone = createTimeZoneReader();
  getTimeZone();

  setTimeZone('America/New_York');

  expect(getTimeZone()).toBe('America/New_York');
});
