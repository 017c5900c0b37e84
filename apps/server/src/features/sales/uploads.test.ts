import { readdir } from "node:fs/promises";
import { join } from "node:path";
import { MAX_TILL_FILE_BYTES } from "@daybake/core/till-files";
import { expect, test } from "vitest";
import { HOUR } from "../../platform/clock.ts";
import { dumpTables } from "../../testing/dump.ts";
import { salesIn, yearOfSales } from "../../testing/sales.ts";
import { setup } from "../../testing/setup.ts";

async function uploader() {
  const daybake = await setup();
  const store = await daybake.make.store();
  const call = async (method, path, body, headers) => {
    const url = `/stores/${store.id}/uploads${path}`;
    return (await daybake.request(method, url, store.owner.token, body, headers)).body;
  };
  const upload = (text, headers) => call("POST", "?name=sales.csv", Buffer.from(text), headers);
  const kept = () => readdir(join(daybake.folder, "uploads"));
  return { ...daybake, store, call, upload, kept };
}

test("a file is previewed before it is saved, and its customers are never kept", async () => {
  const { upload, call, db, store, runJobs, kept } = await uploader();
  const { id, preview } = await upload(
    "Date,Item,Qty,Total,Customer\n2027-03-08,Bun,4,6.00,Private\n2027-03-09,Bun,?,1.50,Private",
  );
  expect(preview).toMatchObject({
    from: "2027-03-08",
    units: 4,
    revenue: 600,
    newItems: ["Bun"],
    unread: [{ line: 3, reason: 'The quantity "?" is not a number.' }],
  });
  expect(await salesIn(db, store)).toEqual([]);

  await call("POST", `/${id}/confirm`, {});
  await runJobs();
  expect(await salesIn(db, store)).toEqual(["2027-03-08 Bun: 4 for 600"]);
  expect(await kept()).toEqual([]);
  expect(JSON.stringify(await dumpTables(db))).not.toContain("Private");
});

test("an upload that nobody confirms is erased after an hour", async () => {
  const { upload, clock, tick, kept } = await uploader();
  const { id } = await upload("Date,Item,Qty\n2027-03-08,Bun,4");
  await tick();
  expect(await kept()).toEqual([id]);
  clock.advance(HOUR + 1);
  await tick();
  expect(await kept()).toEqual([]);
});

test("requests are answered while a large file is imported, and show it moving on", async () => {
  const { upload, call, runJobs } = await uploader();
  const { id } = await upload(yearOfSales());
  await call("POST", `/${id}/confirm`, {});
  const importing = runJobs();
  const seen = [];
  for (let state; state?.status !== "done"; await new Promise(setImmediate)) {
    state = await call("GET", `/${id}`);
    expect(state.error).toBeNull();
    if (state.progress !== seen.at(-1)) seen.push(state.progress);
  }
  await importing;
  expect(seen.length).toBeGreaterThan(5);
  expect(seen).toEqual(seen.toSorted((a, b) => a - b));
});

test("a file over the limit is refused by its stated length", async () => {
  const { upload } = await uploader();
  const refusal = await upload("Date", { "Content-Length": String(MAX_TILL_FILE_BYTES + 1) });
  expect(refusal).toMatchObject({ code: "too_large", error: expect.stringContaining("200 MB") });
});
