import { EventEmitter } from 'node:events';

import { AppState, Linking } from 'react-native';

/**
 * Makes `AppState` and `Linking` behave as on a phone, where an event is lost unless someone is
 * listening at that moment. Gives the system's side of them.
 */
export function withLifecycle() {
  const events = new EventEmitter();
  beforeEach(() => {
    events.removeAllListeners().setMaxListeners(0);
    for (const module of [AppState, Linking]) {
      module.addEventListener.mockImplementation((name, listener) => {
        events.on(name, listener);
        return { remove: () => events.off(name, listener) };
      });
    }
  });
  return {
    moveTo: (...states) => states.forEach((state) => events.emit('change', state)),
    open: (url) => events.emit('url', { url }),
  };
}
