import type { Unsubscribe } from '../../src/device/subscription';

/** A value with change events. Its methods are bound, so they can be passed as callbacks. */
export class ObservableValue<Value> {
  private value: Value;
  private readonly handlers = new Set<(value: Value) => void>();

  constructor(initialValue: Value) {
    this.value = initialValue;
  }

  readonly get = (): Value => this.value;

  readonly set = (value: Value): void => {
    if (value !== this.value) {
      this.value = value;
      [...this.handlers].forEach(handler => handler(value));
    }
  };

  readonly subscribe = (handler: (value: Value) => void): Unsubscribe => {
    this.handlers.add(handler);
    return () => {
      this.handlers.delete(handler);
    };
  };
}
