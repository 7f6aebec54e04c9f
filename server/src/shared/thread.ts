import { Worker, type ResourceLimits } from 'node:worker_threads';
import { wrap, type Remote } from 'comlink';
import nodeEndpoint from 'comlink/dist/umd/node-adapter.js';

export interface Thread<Service> {
  service: Remote<Service>;
  close(): Promise<void>;
}

/**
 * Runs a module on a thread of its own, so that heavy work never delays an offer. The module's
 * exported functions become asynchronous methods of `service`.
 */
export function startThread<Service>(module: URL, limits?: ResourceLimits): Thread<Service> {
  const worker = new Worker(new URL('./thread-entry.js', import.meta.url), {
    workerData: module.href,
    resourceLimits: limits,
    execArgv: [],
  });
  return {
    service: wrap<Service>(nodeEndpoint(worker as Parameters<typeof nodeEndpoint>[0])),
    close: async () => void (await worker.terminate()),
  };
}
