/**
 * Runs work as Android does behind another app. React Native fires timers on frames, and there are
 * none. Idle callbacks come from its task queue, which goes on.
 */
export async function inAndroidBackground(work) {
  const timers = jest.spyOn(globalThis, 'setTimeout').mockImplementation(() => 0);
  globalThis.requestIdleCallback = (callback) => setImmediate(callback);
  try {
    return await work();
  } finally {
    timers.mockRestore();
    delete globalThis.requestIdleCallback;
  }
}
