import { runOnNode } from './runtime.mjs';

// The install that a task makes runs this package's `prepare` script, which would start over.
if (!(process.argv[2] === 'prepare' && process.env.PAGE_ARCHIVE_INSTALLING)) {
  runOnNode('scripts/tasks.ts');
}

// npm passes a signal only to the shell that runs this script, and some shells then end alone.
if (process.env.npm_lifecycle_event === 'start') {
  const parent = process.ppid;
  setInterval(() => process.ppid !== parent && process.kill(process.pid, 'SIGTERM'), 500).unref();
}
