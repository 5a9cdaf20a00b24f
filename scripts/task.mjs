import { runOnNode } from './runtime.mjs';

// The install that a task makes runs this package's `prepare` script, which would start over.
if (!(process.argv[2] === 'prepare' && process.env.PAGE_ARCHIVE_INSTALLING)) {
  runOnNode('scripts/tasks.ts');
}
