// Every route of the API, as its OpenAPI document describes it. A new route needs no line here.
import { randomUUID } from "node:crypto";
import * as fc from "fast-check";
import { sql } from "kysely";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { api } from "./api.ts";
import { listen } from "./listen.ts";
import { DAY } from "./platform/clock.ts";
import { endpointsOf } from "./platform/http/endpoints.ts";
import { MEGABYTE } from "./platform/http/input.ts";
import { openApiDocument } from "./platform/http/openapi.ts";
import { openTestDaybake, TEST_NOW } from "./testing/daybake.ts";
import { salesFile, smallJpeg } from "./testing/files.ts";
import { forbidden, ODD_VALUES, placesIn, plausible, withValueAt } from "./testing/fuzz.ts";
import { kitchenEvent } from "./testing/kitchen.ts";
import { livedInStore } from "./testing/lived-in.ts";
import { openSquare } from "./testing/square.ts";

const RUNS = Number(process.env.FUZZ_RUNS ?? 20);
const TODAY = TEST_NOW.slice(0, 10);
/** How many times as long to go on for a route that has refused everything so far. */
const PATIENCE = 5;
// Changes meet the store as it was set up, reads meet all that was added, and deletions come last.
const ORDER = ["PUT", "PATCH", "POST", "GET", "DELETE"];
const FILES = [
  await smallJpeg(),
  salesFile(["Bun", "Tart"], "2027-01-20", 3),
  Buffer.from("name,section,price,cost,batch\nScone,Cakes,2.50,0.80,6\n"),
  Buffer.from(
    "BEGIN:VCALENDAR\nBEGIN:VEVENT\nSUMMARY:Fair\nDTSTART;VALUE=DATE:20270320\nEND:VEVENT\nEND:VCALENDAR\n",
  ),
];
const NOT_OBJECTS = ["", "{", "null", "[]", '"text"', "\0", "[".repeat(100_000), '{"__proto__":1}'];

const { paths } = await openApiDocument(api.routes, TODAY);
const endpoints = endpointsOf(api.routes, TODAY).toSorted((a, b) => {
  return ORDER.indexOf(a.method) - ORDER.indexOf(b.method);
});

const opened = new AsyncDisposableStack();
let daybake;
let store;

beforeAll(async () => {
  const { url: SQUARE_URL } = opened.use(await openSquare());
  daybake = opened.use(await openTestDaybake({ env: { TRUSTED_PROXIES: "1", SQUARE_URL } }));
  store = await livedInStore(daybake);
});
afterAll(() => opened.disposeAsync());

/** For routes that check more than their schema says, so that no generated body gets far. */
function knownBody({ path }) {
  if (path === "/till/sales") {
    return {
      lines: [
        { soldAt: "2027-03-09T10:00:00Z", item: "Bun", quantity: 2, total: 3, receipt: "A1" },
      ],
    };
  }
  if (path !== "/kitchen/events") return undefined;
  const productId = store.bun.id;
  const events = [
    { type: "check", productId, kind: "walk_in", on: true },
    { type: "made", productId, units: 30 },
    { type: "bake", productId, bakeId: randomUUID(), units: 6 },
    { type: "count", productId, discarded: 1, kept: 2, prefilled: false },
    { type: "note", noteId: randomUUID(), text: "Oven slow" },
  ];
  return { events: events.map((event) => kitchenEvent(daybake, event)) };
}

/** A field named `photoId`, or `id` under `/photos/`, is given the ids of tables with "photo". */
async function worldOf({ path }) {
  const { rows: tables } = await sql`
    select table_name as name from information_schema.columns
    where table_schema = current_schema() and column_name = 'id' order by 1`.execute(daybake.db);
  const ids = new Map();
  for (const { name } of tables) {
    const { rows } = await sql`select id from ${sql.id(name)} limit 4`.execute(daybake.db);
    ids.set(name.replaceAll("_", ""), rows);
  }
  function idsFor(field) {
    const stem = field === "id" ? /(\w+)s\/:id/.exec(path)?.[1] : /(.+)Ids?$/.exec(field)?.[1];
    const named = (table) => table.includes(stem.toLowerCase());
    const meant = stem ? [...ids.keys()].filter(named) : [];
    const rows = ids.get(`${stem}s`) ?? meant.flatMap((table) => ids.get(table));
    return rows.map(({ id }) => id);
  }
  return { today: TODAY, storeId: store.id, idsFor };
}

/** One schema for the whole request: `{path, query, body}`. */
function schemaOf({ method, path }) {
  const operation = paths[path.replaceAll(/:(\w+)/g, "{$1}")][method.toLowerCase()];
  const objectOf = (properties, required) => ({ type: "object", properties, required });
  const parametersIn = (place) => {
    const all = operation.parameters.filter((parameter) => parameter.in === place);
    const required = all.filter((parameter) => parameter.required).map(({ name }) => name);
    return objectOf(Object.fromEntries(all.map(({ name, schema }) => [name, schema])), required);
  };
  const body = operation.requestBody?.content["application/json"]?.schema;
  const parts = { path: parametersIn("path"), query: parametersIn("query"), ...(body && { body }) };
  return objectOf(parts, Object.keys(parts));
}

async function tokenFor({ caller }) {
  if (caller === "anyone") return undefined;
  const signedIn = ["user", "member"].includes(caller);
  return (await (signedIn ? daybake.make.member(store, "owner") : daybake.make[caller](store)))
    .token;
}

function encoded(value) {
  const text = typeof value === "string" ? value : String(JSON.stringify(value));
  return encodeURIComponent(text.toWellFormed());
}

/** Sends requests to one route, and fails on a 5xx or a refusal that gives no cause. */
async function callerOf({ method, path, access }) {
  let token = await tokenFor(access);
  return async (request, headers) => {
    const query = Object.entries(request.query ?? {}).filter(([, value]) => value !== undefined);
    const url = [
      path.replaceAll(/:(\w+)/g, (_, name) => encoded(request.path?.[name])),
      query.map(([name, value]) => `${name}=${encoded(value)}`).join("&"),
    ].join("?");
    const from = { "X-Forwarded-For": randomUUID(), ...headers };
    const answer = await daybake.request(method, url, token, request.body, from);
    const sent = `${url} ${JSON.stringify(request.body)}`.slice(0, 1000);
    expect(answer.status, `${sent}\n${daybake.logged.at(-1)}`).toBeLessThan(500);
    if (answer.status >= 400) {
      expect(answer.body, sent).toMatchObject({
        error: expect.stringMatching(/^[^]{5,500}$/),
        code: expect.any(String),
      });
    }
    // The route may have ended this caller's access.
    const isShutOut = answer.body.error === "Store not found." && sent.includes(store.id);
    if (isShutOut || ["unauthenticated", "role"].includes(answer.body.code)) {
      token = await tokenFor(access);
    }
    return { ...answer, sent };
  };
}

function distinct(values) {
  return new Map(values.map((value) => [JSON.stringify(value), value])).values();
}

function damaged(file) {
  return fc.tuple(fc.nat(file.length), fc.uint8Array(), fc.boolean()).map(([at, noise, cut]) => {
    return Buffer.concat([file.subarray(0, at), noise, file.subarray(cut ? file.length : at)]);
  });
}

describe.for(endpoints)("$method $path", (endpoint) => {
  test("answers generated and malformed input with success or a 4xx that says why", async () => {
    const send = await callerOf(endpoint);
    const schema = schemaOf(endpoint);
    const files = fc.oneof(fc.constantFrom(...FILES), ...FILES.map(damaged));
    const requests = plausible(schema, "", await worldOf(endpoint)).chain((request) => {
      const takesFile = endpoint.megabytes && !endpoint.json;
      return takesFile ? files.map((body) => ({ ...request, body })) : fc.constant(request);
    });

    // The request that got furthest is the one to spoil, a field at a time.
    const answered = [];
    for (const request of distinct(await fc.sample(requests, { numRuns: PATIENCE * RUNS }))) {
      if (answered.length >= RUNS && answered.some(({ rank }) => rank < 300)) break;
      const { status } = await send(request);
      answered.push({ request, rank: status === 400 ? 600 : status });
    }
    const [{ request: best, rank }] = answered.toSorted((a, b) => a.rank - b.rank);
    const sound = { ...best, body: knownBody(endpoint) ?? best.body };

    const fields = { ...sound, body: endpoint.json && sound.body };
    for (const place of placesIn(fields).filter((path) => path.length > 1)) {
      // The gate reads the path's store id, in one way for all routes.
      if (place.join() === "path,storeId") continue;
      for (const value of ODD_VALUES) await send(withValueAt(sound, place, value));
    }
    for (const [part, partSchema] of Object.entries(schema.properties)) {
      for (const [place, value] of forbidden(partSchema, [part])) {
        const { status, body, sent } = await send(withValueAt(sound, place, value));
        expect(status, sent).toBe(place[1] === "storeId" ? 404 : 400);
        if (rank < 600 && status === 400) expect(body.field, sent).toContain(place[1]);
      }
    }

    for (const text of endpoint.json ? NOT_OBJECTS : []) {
      const { status, sent } = await send({ ...sound, body: Buffer.from(text) });
      expect(status, sent).toBe(400);
    }
    if (endpoint.megabytes) {
      const length = { "Content-Length": String(endpoint.megabytes * MEGABYTE + 1) };
      const { status, body } = await send(sound, length);
      expect([status, body.error]).toEqual([413, expect.stringMatching(/limit is [\d.]+ MB/)]);
    }
    // What a route took must not break the jobs that follow from it.
    if (endpoint.method !== "GET") await daybake.runJobs();
  });
});

test("a malformed address, token or oversized body gets a 4xx over a real socket", async () => {
  await using server = await listen(daybake.services);
  const { token } = await daybake.make.member(store, "owner");
  const send = async (path, init, bearer = token) => {
    const headers = { Authorization: `Bearer ${bearer}` };
    return (await fetch(server.url + path, { headers, ...init })).status;
  };
  for (const text of ["%00", "%E0%A4%A", "%", "..%2f..", "x".repeat(5000)]) {
    expect(await send(`/stores/${text}/today`), text).toBe(404);
    expect(await send(`/combined-sheet?date=${text}&${text}`), text).toBe(400);
    expect(await send(`/app/assets/${text}`), text).toBe(404);
    expect(await send("/me", {}, `session.${text}.${text}`), text).toBe(401);
  }
  expect(await send(`/me?${"x".repeat(20_000)}`)).toBe(431);

  const unstated = ReadableStream.from([1, 2].map(() => Buffer.alloc(MEGABYTE, " ")));
  expect(await send("/support", { method: "POST", body: unstated, duplex: "half" })).toBe(413);
});

test("the next morning's jobs cope with all that was taken", async () => {
  daybake.clock.advance(DAY);
  await daybake.tick();
  const { token } = await daybake.make.member(store, "owner");
  const { body } = await daybake.request("GET", `/stores/${store.id}/today`, token);
  expect(body.date).toBe("2027-03-11");
});
