import { expect, test } from "vitest";
import { dumpTables } from "../testing/dump.ts";
import { NEW_STORE } from "../testing/processes.ts";
import { setup } from "../testing/setup.ts";

test("a bad flag gets a message that names it, and makes no store", async () => {
  const { cli, db } = await setup();
  const cases = [
    [["--timezone", "Paris"], /timezone must be an IANA name/],
    [["--lat", "91"], /--lat\) must be between -90 and 90/],
    [["--currency", "euro"], /currency must be an ISO code/],
    [["--country", "France"], /country "FRANCE"/],
    [["--country", "DE", "--region", "XX"], /DE has no region "XX".*BW/],
    [["--owner", "owner"], /valid email/],
    [["--plan", "gold"], /plan must be one of: basic, plus/],
    [["--colour", "red"], /unknown option '--colour'/],
  ];
  for (const [flags, message] of cases) {
    expect(await cli(...NEW_STORE, ...flags)).toEqual({
      exitCode: 1,
      out: "",
      err: expect.stringMatching(message),
    });
  }
  expect(await dumpTables(db)).toEqual({});
});

test("a change of plan and a new owner count from the next request", async () => {
  const { cli, make, request } = await setup();
  const store = await make.store({ plan: "basic" });
  const manager = await make.member(store, "manager");
  await cli("store", "plan", store.id, "plus");
  await cli("store", "add-owner", store.id, manager.email);
  const { body } = await request("GET", "/me", manager.token);
  expect(body).toMatchObject({ name: manager.name, stores: [{ plan: "plus", role: "owner" }] });
});

test("erasing a store needs its name, and spares the others", async () => {
  const { cli, make, db } = await setup();
  const [closing, staying] = [await make.store({ name: "Closing" }), await make.store()];
  await make.product(closing);
  expect((await cli("store", "erase", closing.id)).err).toMatch(/Repeat its name with --confirm/);

  await cli("store", "erase", closing.id, "--confirm", "Closing");
  const left = JSON.stringify(await dumpTables(db));
  expect(left).not.toContain(closing.id);
  expect(left).toContain(staying.id);
});
