import { once } from "node:events";
import { createServer } from "node:http";
import { Refusal } from "@daybake/core/refusal";
import { getRequestListener } from "@hono/node-server";
import { createApp, type OnAnswered } from "./app.ts";
import { hasCode } from "./platform/files.ts";
import { webApp } from "./platform/http/web-app.ts";
import type { Services } from "./platform/services.ts";

/** Disposing it lets the requests under way finish. */
export interface Listening extends AsyncDisposable {
  url: string;
}

interface Address {
  host: string;
  port: number;
  /** The setting that names the port. */
  setting: string;
}

const REQUEST_GRACE_MS = 10_000;

/** The API and the web app. */
export function listen(services: Services, onAnswered?: OnAnswered): Promise<Listening> {
  const { HOST: host, PORT: port } = services.config;
  const app = createApp(services, onAnswered).route("/", webApp());
  return listenAt({ host, port, setting: "PORT" }, app);
}

export async function listenAt(
  { host, port, setting }: Address,
  app: { fetch: Parameters<typeof getRequestListener>[0] },
): Promise<Listening> {
  const answer = getRequestListener(app.fetch);
  const server = createServer((request, response) => void answer(request, response));
  await once(server.listen(port, host), "listening").catch((error: unknown) => {
    if (!hasCode(error, "EADDRINUSE")) throw error;
    throw new Refusal("conflict", `Port ${port} is in use. Set ${setting} to a free one.`);
  });

  const address = server.address();
  const taken = typeof address === "object" ? address?.port : port;
  return {
    url: `http://${host.includes(":") ? `[${host}]` : host}:${taken}`,
    async [Symbol.asyncDispose]() {
      const deadline = setTimeout(() => server.closeAllConnections(), REQUEST_GRACE_MS);
      await server[Symbol.asyncDispose]();
      clearTimeout(deadline);
    },
  };
}
