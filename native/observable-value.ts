import type { Unsubscribe } from '../src/device/subscription';

interface ObservableValue<T> {
  getValue(): T;
  /** Notifies the handlers unless `value` equals the current value. */
  setValue(value: T): void;
  onChange(handler: (value: T) => void): Unsubscribe;
}

export function createObservableValue<T>(
  initialValue: T,
  isEqual: (left: T, right: T) => boolean = Object.is,
): ObservableValue<T> {
  const handlers = new Set<(value: T) => void>();
  let currentValue = initialValue;

  return {
    getValue: () => currentValue,
    setValue(value) {
      if (!isEqual(currentValue, value)) {
        currentValue = value;
        handlers.forEach(handler => handler(value));
      }
    },
    onChange(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
