#!/usr/bin/env node
import { runOnNode } from './runtime.mjs';

runOnNode('dist/preview.mjs');
