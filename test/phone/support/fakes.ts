import { createMMKV } from 'react-native-mmkv';

import { createObservableValue } from '../../../native/observable-value';

export function createFakeLifecycle() {
  const { getValue, setValue, onChange } = createObservableValue(true);
  return { isForeground: getValue, setForeground: setValue, onChange };
}

/** Under Jest, every MMKV instance is a new in-memory store. */
export function createMemoryStorage() {
  return createMMKV();
}

export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}
