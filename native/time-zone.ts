import { getTimeZone as getSystemTimeZone } from 'react-native-localize';

/**
 * On iOS, Hermes rejects a zone that `NSTimeZone.knownTimeZoneNames` omits, even
 * the phone's own, until `Intl` has resolved it as the default. So the name comes
 * from `Intl`, which is slow, and the system's name only detects a change.
 */
export function createTimeZoneReader(): () => string {
  let cachedNames: { system: string; intl: string } | undefined;

  return function getTimeZone() {
    const system = getSystemTimeZone();
    if (cachedNames?.system !== system) {
      const intl = new Intl.DateTimeFormat().resolvedOptions().timeZone;
      cachedNames = { system, intl };
    }
    return cachedNames.intl;
  };
}
