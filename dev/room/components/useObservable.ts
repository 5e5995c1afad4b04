import { useSyncExternalStore } from 'react';
import type { ObservableValue } from '../../stand-ins/observable-value';

export function useObservable<Value>(value: ObservableValue<Value>): Value {
  return useSyncExternalStore(value.subscribe, value.get);
}
