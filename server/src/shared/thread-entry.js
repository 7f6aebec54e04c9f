// Plain JavaScript, because a new thread cannot read TypeScript until tsx is registered in it.
import { parentPort, workerData } from 'node:worker_threads';
import { expose } from 'comlink';
import nodeEndpoint from 'comlink/dist/umd/node-adapter.js';
import { register } from 'tsx/esm/api';

register({ tsconfig: false });
expose(await import(workerData), nodeEndpoint(parentPort));
