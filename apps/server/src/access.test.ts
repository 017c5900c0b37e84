import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { api } from "./api.ts";
import { setup } from "./testing/setup.ts";

// Who may call each route. A route that is missing here fails the test.
const ACCESS = {
  "GET /health": "anyone",
  "POST /auth/request-code": "anyone",
  "POST /auth/verify": "anyone",
  "POST /auth/sign-out": "user",
  "GET /me": "user",
  "POST /stores/:storeId/uploads": "member",
  "GET /stores/:storeId/uploads/:uploadId": "member",
  "DELETE /stores/:storeId/uploads/:uploadId": "member",
  "POST /stores/:storeId/uploads/:uploadId/answers": "member",
  "POST /stores/:storeId/uploads/:uploadId/confirm": "member",
  "GET /stores/:storeId/imports": "member",
  "POST /stores/:storeId/imports/:importId/undo": "member",
  "GET /stores/:storeId/till-links": "member",
  "POST /stores/:storeId/till-keys": "member",
  "DELETE /stores/:storeId/till-keys/:keyId": "member",
  "PUT /stores/:storeId/square": "member",
  "DELETE /stores/:storeId/square": "member",
  "POST /till/sales": "till",
  "POST /till/file": "till",
  "PATCH /me/prefs": "user",
  "GET /account/delete": "user",
  "POST /account/delete": "user",
  "GET /support": "user",
  "POST /support": "user",
  "POST /kitchen/pair": "anyone",
  "GET /kitchen": "tablet",
  "POST /kitchen/events": "tablet",
  "POST /kitchen/unpair": "tablet",
  "GET /stores/:storeId/tablets": "member",
  "POST /stores/:storeId/tablets/code": "member",
  "DELETE /stores/:storeId/tablets/:tabletId": "member",
  "GET /stores/:storeId/alerts": "member",
  "GET /today": "user",
  "GET /combined-sheet": "user",
  "GET /combined-sheet/paper": "user",
  "GET /stores/:storeId/today": "member",
  "POST /stores/:storeId/today/update": "member",
  "DELETE /stores/:storeId/today/update": "member",
  "GET /stores/:storeId/sheets": "member",
  "GET /stores/:storeId/sheets/:date": "member",
  "GET /stores/:storeId/sheets/:date/paper": "member",
  "GET /stores/:storeId/sheets/:date/lines/:productId": "member",
  "PUT /stores/:storeId/sheets/:date/lines/:productId": "member",
  "POST /staff": "member",
  "GET /stores/:storeId/staff": "member",
  "PUT /stores/:storeId/staff/:staffId": "member",
  "DELETE /stores/:storeId/staff/:staffId": "member",
  "GET /stores/:storeId/calendar/:date": "member",
  "GET /stores/:storeId/days/:date": "member",
  "POST /stores/:storeId/days/:date/notes": "member",
  "POST /stores/:storeId/closures": "member",
  "DELETE /stores/:storeId/notes/:id": "member",
  "DELETE /stores/:storeId/closures/:id": "member",
  "POST /stores/:storeId/hints": "member",
  "DELETE /stores/:storeId/hints/:id": "member",
  "GET /stores/:storeId/closed-checks": "member",
  "PUT /stores/:storeId/closed-checks/:date": "member",
  "GET /stores/:storeId/checklist": "member",
  "DELETE /stores/:storeId/checklist": "member",
  "GET /stores/:storeId/menu": "member",
  "PATCH /stores/:storeId/menu": "member",
  "PUT /stores/:storeId/menu/order": "member",
  "POST /stores/:storeId/menu/confirm": "member",
  "POST /stores/:storeId/menu/copy": "member",
  "GET /stores/:storeId/menu/file": "member",
  "POST /stores/:storeId/menu/file": "member",
  "POST /stores/:storeId/products": "member",
  "PUT /stores/:storeId/products/:productId": "member",
  "GET /stores/:storeId/till-items": "member",
  "PUT /stores/:storeId/till-items/:itemId": "member",
  "POST /stores/:storeId/till-items/:itemId/product": "member",
  "GET /stores/:storeId/orders": "member",
  "POST /stores/:storeId/orders": "member",
  "PUT /stores/:storeId/orders/:orderId": "member",
  "DELETE /stores/:storeId/orders/:orderId": "member",
  "GET /stores/:storeId/events": "member",
  "POST /stores/:storeId/events": "member",
  "POST /stores/:storeId/events/file": "member",
  "PUT /stores/:storeId/events/:eventId": "member",
  "DELETE /stores/:storeId/events/:eventId": "member",
  "GET /stores/:storeId/stance": "member",
  "PUT /stores/:storeId/stance": "member",
  "GET /stores/:storeId/scorecard": "plus",
  "GET /stores/:storeId/insights/days": "plus",
  "GET /stores/:storeId/insights/items": "plus",
  "GET /stores/:storeId/insights": "plus",
  "GET /stores/:storeId/weeks/:date": "plus",
  "GET /stores/:storeId/hours": "member",
  "PUT /stores/:storeId/hours": "member",
  "POST /photos": "plus",
  "GET /stores/:storeId/photos": "plus",
  "GET /stores/:storeId/photos/:photoId": "plus",
  "GET /stores/:storeId/photos/:photoId/:size": "plus",
  "DELETE /stores/:storeId/photos/:photoId": "plus",
};

const IN = "admitted";
const OUT = "unauthenticated";
const HIDDEN = "hidden";
const CALLERS = [
  "nobody",
  "crew",
  "removed manager",
  "other owner",
  "tablet",
  "Basic owner",
  "manager",
  "owner",
];

// oxfmt-ignore
const OUTCOMES = {
  //       nobody crew    removed other   tablet  Basic   manager owner
  anyone: [IN,    IN,     IN,     IN,     IN,     IN,     IN,     IN],
  user:   [OUT,   IN,     IN,     IN,     "role", IN,     IN,     IN],
  member: [OUT,   "role", HIDDEN, HIDDEN, "role", IN,     IN,     IN],
  plus:   [OUT,   "role", HIDDEN, HIDDEN, "role", "plan", IN,     IN],
  owner:  [OUT,   "role", HIDDEN, HIDDEN, "role", IN,     "role", IN],
  tablet: [OUT,   "role", "role", "role", IN,     "role", "role", "role"],
  till:   [OUT,   "role", "role", "role", "role", "role", "role", "role"],
};

function outcomeOf({ status, body }) {
  if (status >= 500) return `status ${status}`;
  if (body?.error === "Store not found.") return HIDDEN;
  return [OUT, "role", "plan"].includes(body?.code) ? body.code : IN;
}

test("every route has an entry", () => {
  const routes = new Set(api.routes.map(({ method, path }) => `${method} ${path}`));
  expect(routes).toEqual(new Set(Object.keys(ACCESS)));
});

test("every route admits exactly whom it should", async () => {
  const { make, request } = await setup();
  const store = await make.store();
  const basic = await make.store({ plan: "basic" });
  const callers = async () => [
    [store, {}],
    [store, await make.member(store, "crew")],
    [store, await make.member(store, "manager", { status: "removed" })],
    [store, await make.member(basic, "owner")],
    [store, await make.tablet(store)],
    [basic, await make.member(basic, "owner")],
    [store, await make.member(store, "manager")],
    [store, await make.member(store, "owner")],
  ];

  let people = await callers();
  for (const [route, rule] of Object.entries(ACCESS)) {
    const [method, pattern] = route.split(" ");
    for (const [index, [{ id: storeId }, { token }]] of people.entries()) {
      const path = pattern.replace(":storeId", storeId).replaceAll(/:[^/]+/g, randomUUID());
      const body = method === "GET" ? undefined : { storeId };
      const answer = await request(method, `${path}?storeId=${storeId}`, token, body);
      expect.soft(outcomeOf(answer), `${route} as ${CALLERS[index]}`).toBe(OUTCOMES[rule][index]);
    }
    // Such a route may have ended their sessions.
    if (["user", "tablet"].includes(rule) && method !== "GET") people = await callers();
  }
});
