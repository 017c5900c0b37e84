import { sql } from "kysely";
import { expect, test } from "vitest";
import { DAY } from "../../platform/clock.ts";
import { salesFile } from "../../testing/files.ts";
import { setup } from "../../testing/setup.ts";
import { sweepUploads } from "./upload-jobs.ts";

async function confirmedUpload() {
  const daybake = await setup();
  const { id, owner } = await daybake.make.store();
  const call = (method, path, body) => {
    return daybake.request(method, `/stores/${id}/uploads${path}`, owner.token, body);
  };
  const { body } = await call("POST", "?name=a.csv", salesFile(["Bun"], "2027-03-09", 7));
  await call("POST", `/${body.id}/confirm`, {});
  return { ...daybake, status: async () => (await call("GET", `/${body.id}`)).body.status };
}

test("a confirmed file is imported after the server was off for a day", async () => {
  const { services, clock, runJobs, status } = await confirmedUpload();
  clock.advance(DAY);
  await sweepUploads.run(services, {});
  await runJobs();
  expect(await status()).toBe("done");
});

test("an import that the database's shutdown cuts off is tried again", async () => {
  const { db, runJobs, status } = await confirmedUpload();
  await sql`
    create function shut_down() returns trigger language plpgsql
    as $$ begin raise admin_shutdown; end $$`.execute(db);
  await sql`create trigger shut_down before insert on imports execute function shut_down()`.execute(
    db,
  );
  await expect(runJobs()).rejects.toMatchObject({ code: "57P01" });

  await sql`drop trigger shut_down on imports`.execute(db);
  await runJobs();
  expect(await status()).toBe("done");
});
