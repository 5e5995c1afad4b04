import type {
  PushedResult,
  ResultNotifier,
} from '../../src/device/notifications';
import type { Unsubscribe } from '../../src/device/subscription';

/** Stands in for a push vendor: `deliverResult` is a push message arriving. */
export class LocalResultNotifier implements ResultNotifier {
  pushToken: string | null = null;
  private readonly handlers = new Set<(result: PushedResult) => void>();

  async register(): Promise<string | null> {
    return this.pushToken;
  }

  onResult(handler: (result: PushedResult) => void): Unsubscribe {
    this.handlers.add(handler);
    return () => {
      this.handlers.delete(handler);
    };
  }

  deliverResult(result: PushedResult): void {
    this.handlers.forEach(handler => handler(result));
  }
}
