/** For work that no one cancels or follows. */

import type { Pause } from '../support/pacing';

export const NEVER = new AbortController().signal;
export const UNWATCHED = { signal: NEVER, onProgress: (): void => undefined };

export const noPause: Pause = async () => undefined;
