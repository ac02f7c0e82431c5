import type { PushMessage } from '../../api';
import type { Configuration } from './configuration';
import type { Unsubscribe } from './subscription';

/** A rejection makes the gateway deliver the message again. */
export type PushHandler = (message: PushMessage) => Promise<void>;

export interface PushGateway {
  /** Starts delivery for the signed-in user. Idempotent. `token` identifies the installation. */
  registerToken(
    token: string,
    platform: Configuration['platform'],
  ): Promise<void>;
  /** Stops delivery, also while offline. */
  unregister(): Promise<void>;
  /** Delivery is at least once, so `handler` must tolerate a repeated `id`. */
  onMessage(handler: PushHandler): Unsubscribe;
}
