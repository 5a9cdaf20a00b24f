import { createRequire } from 'node:module';

// The preview is bundled as a module, which has no `require`, and `ws` loads Node's own with one.
globalThis.require = createRequire(import.meta.url);
