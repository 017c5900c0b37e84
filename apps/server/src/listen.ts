import { once } from "node:events";
import { createServer } from "node:http";
import { Refusal } from "@daybake/core/refusal";
import { getRequestListener } from "@hono/node-server";
import { createApp } from "./app.ts";
import { hasCode } from "./platform/files.ts";
import { webApp } from "./platform/http/web-app.ts";
import type { Services } from "./platform/services.ts";

export interface Listening extends AsyncDisposable {
  url: string;
}

const REQUEST_GRACE_MS = 10_000;

/** Disposing it lets the requests under way finish. */
export async function listen(services: Services): Promise<Listening> {
  const { HOST, PORT } = services.config;
  const answer = getRequestListener(createApp(services).route("/", webApp()).fetch);
  const server = createServer((request, response) => void answer(request, response));
  await once(server.listen(PORT, HOST), "listening").catch((error: unknown) => {
    if (!hasCode(error, "EADDRINUSE")) throw error;
    throw new Refusal("conflict", `Port ${PORT} is in use. Set PORT to a free one.`);
  });

  const address = server.address();
  const port = typeof address === "object" ? address?.port : PORT;
  return {
    url: `http://${HOST.includes(":") ? `[${HOST}]` : HOST}:${port}`,
    async [Symbol.asyncDispose]() {
      const deadline = setTimeout(() => server.closeAllConnections(), REQUEST_GRACE_MS);
      await server[Symbol.asyncDispose]();
      clearTimeout(deadline);
    },
  };
}
