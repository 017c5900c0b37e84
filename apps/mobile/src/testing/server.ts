// A stand-in for the server. The browser tests run the same screens against the real one.
export const STORE = {
  id: "7d1f1c1e-0000-4000-8000-000000000001",
  name: "Test Bakery",
  role: "owner",
  plan: "plus",
  currency: "EUR",
  memberId: "7d1f1c1e-0000-4000-8000-000000000002",
  today: "2027-03-10",
};

export const PROFILE = {
  id: "7d1f1c1e-0000-4000-8000-000000000003",
  email: "owner@example.com",
  name: "Test owner",
  prefs: { emailSheet: false, biometricLock: false, lastStoreId: null },
  stores: [STORE],
};

export const server = newServer();

export function newServer() {
  return {
    reachable: true,
    /** By "METHOD /path": a body, a `Response`, or a function of the request that gives either. */
    answers: { "GET /me": PROFILE, "PATCH /me/prefs": PROFILE } as Record<string, unknown>,
    requests: [] as (RequestInit & { route: string; url: string })[],
  };
}

export function refusal(status: number, code: string, error: string): () => Response {
  return () => Response.json({ error, code }, { status });
}

export async function fetchFromServer(
  url: string | URL,
  init: RequestInit = {},
): Promise<Response> {
  const route = `${init.method ?? "GET"} ${new URL(url).pathname}`;
  server.requests.push({ ...init, route, url: String(url) });
  if (!server.reachable) throw new TypeError("Network request failed");
  const answer = server.answers[route] ?? refusal(503, "unavailable", `No answer for ${route}.`);
  const body = typeof answer === "function" ? await answer(init) : answer;
  return body instanceof Response ? body : Response.json(body);
}
