import type { IncomingMessage, ServerResponse } from 'node:http';

/** One call from the app's `device` files in the browser. */
export type Call = Readonly<{
  request: IncomingMessage;
  response: ServerResponse;
  args: URLSearchParams;
  /** Aborted when the browser gives up on the call, or another tab takes over. */
  signal: AbortSignal;
}>;

/** Its result is sent as JSON, unless it has answered by itself. */
export type Handler = (call: Call) => Promise<unknown>;

/** A call that a guard does not allow. */
export class Refusal extends Error {}
