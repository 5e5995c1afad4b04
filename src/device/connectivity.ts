import type { Unsubscribe } from './subscription';

/** What the OS reports. A connected network may still pass no traffic. */
export interface Connectivity {
  isConnected(): boolean;
  onChange(handler: (isConnected: boolean) => void): Unsubscribe;
}
