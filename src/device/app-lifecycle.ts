import type { Unsubscribe } from './subscription';

export interface AppLifecycle {
  isForeground(): boolean;
  onChange(handler: (isForeground: boolean) => void): Unsubscribe;
}
