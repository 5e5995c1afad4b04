import type { Unsubscribe } from '../device/subscription';

export function createEmitter<Args extends unknown[]>() {
  const handlers = new Set<(...args: Args) => void>();
  return {
    emit(...args: Args): void {
      handlers.forEach(handler => handler(...args));
    },
    subscribe(handler: (...args: Args) => void): Unsubscribe {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
