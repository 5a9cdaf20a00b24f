import type { IncomingMessage, ServerResponse } from 'node:http';

/** A call whose answer is a stream, and so is an HTTP request. The rest come over the socket. */
export type Route = (call: {
  request: IncomingMessage;
  response: ServerResponse;
  args: URLSearchParams;
  /** Aborted when the browser gives up on the call, or another tab takes over. */
  signal: AbortSignal;
}) => Promise<void>;

/** A call that a guard does not allow. */
export class Refusal extends Error {}
