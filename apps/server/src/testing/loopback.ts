import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { serve } from "@hono/node-server";

export interface Loopback extends AsyncDisposable {
  url: string;
}

/** Serves a stand-in for an outside service on a free port of this machine. */
export async function onLoopback(
  fetch: (request: Request) => Response | Promise<Response>,
): Promise<Loopback> {
  const server = serve({ fetch, hostname: "127.0.0.1", port: 0, overrideGlobalObjects: false });
  await once(server, "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async [Symbol.asyncDispose]() {
      if ("closeAllConnections" in server) server.closeAllConnections();
      await server[Symbol.asyncDispose]();
    },
  };
}
