import type { Unsubscribe } from './subscription';

export interface ServerEvent {
  /** The `event` field; `message` when the server sends none. */
  type: string;
  data: string;
}

export interface EventStreamOptions {
  url: string;
  /** Sent as a bearer token in the Authorization header. */
  token: string;
  onOpen(): void;
  onEvent(event: ServerEvent): void;
  /**
   * Called once when the stream ends, unless the caller closed it.
   * `refusalStatus` is the HTTP status of a refusal, otherwise null.
   */
  onClose(refusalStatus: number | null): void;
}

export interface EventStream {
  /** Opens one server-sent-events connection. The caller reconnects. */
  openStream(options: EventStreamOptions): Unsubscribe;
}
