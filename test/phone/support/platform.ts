import { Platform } from 'react-native';

/** Affects run-time checks only. Jest always resolves the `.ios.js` files. */
export function setPlatform(os: 'ios' | 'android', version: string | number) {
  Object.defineProperties(Platform, {
    OS: { value: os, configurable: true },
    Version: { value: version, configurable: true },
  });
}
