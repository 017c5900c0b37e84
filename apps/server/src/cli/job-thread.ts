import { once } from "node:events";
import { Worker } from "node:worker_threads";
import type { Config } from "../platform/config.ts";

/**
 * Runs the jobs on a thread of their own, with its own connections to Postgres, so that no request
 * waits for the planner or an import. An error that ends the thread ends the process. Disposing it
 * lets the jobs under way finish.
 */
export async function startJobThread(config: Config): Promise<AsyncDisposable> {
  const thread = new Worker(new URL("./job-thread-script.ts", import.meta.url), {
    workerData: config,
  });
  await once(thread, "message");
  return {
    async [Symbol.asyncDispose]() {
      thread.postMessage("stop");
      await once(thread, "message");
      await thread.terminate();
    },
  };
}
