import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";
import { createGunzip } from "node:zlib";

/** Takes Sentry's envelopes on loopback. With `answers` off, it lets every request hang. */
export async function crashReceiver({ answers = true } = {}) {
  const envelopes: string[] = [];
  const server = createServer((request, response) => {
    const isPacked = request.headers["content-encoding"] === "gzip";
    void text(isPacked ? request.pipe(createGunzip()) : request).then((envelope) => {
      envelopes.push(envelope);
      if (answers) response.writeHead(200, { "Access-Control-Allow-Origin": "*" }).end("{}");
    });
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const address = server.address();
  return {
    dsn: `http://key@127.0.0.1:${typeof address === "object" ? address?.port : 0}/1`,
    received: () => envelopes.join("\n"),
    [Symbol.dispose]() {
      server.close();
      server.closeAllConnections();
    },
  };
}
