// Users at work while things break. Like the app, they send again whatever got no answer, and never
// what was acknowledged. So anything lost stays lost, and anything done twice shows in a total.
import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { addDays } from "@daybake/core/days";
import type { ParsedMail } from "mailparser";
import { expect, onTestFinished, vi } from "vitest";
import { MINUTE } from "../platform/clock.ts";
import type { Database } from "../platform/database/connection.ts";
import { salesFile, smallJpeg, UNITS_A_DAY } from "../testing/files.ts";
import { type Bakeries, call } from "./bakeries.ts";

const ITEMS = Array.from({ length: 12 }, (_, index) => `Loaf ${index}`);
const DAYS_A_FILE = 60;
const RETRY_MS = 50;
/** Longer than it takes for a dead worker's job to be handed on. */
const CATCH_UP_MS = 6 * MINUTE;

type Store = Bakeries["kitchen"];

/** `urls` gives the servers of the moment, which are called in turn. */
export function startTraffic(bakeries: Bakeries, urls: () => string[]) {
  const { kitchen, bun, tablet, stores, today } = bakeries;
  const done = { checks: 0, photos: [] as string[], uploads: [] as { store: Store; id: string }[] };
  const wrongAnswers: string[] = [];
  const state = { calls: 0, retries: 0, working: true, testIsOver: false };
  onTestFinished(() => void Object.assign(state, { working: false, testIsOver: true }));

  async function send(path: string, token: string, body?: object): Promise<string> {
    for (; !state.testIsOver; state.retries++, await sleep(RETRY_MS)) {
      const url = urls()[state.calls++ % urls().length];
      const answer = await call(`${url}${path}`, token, body).catch(() => undefined);
      if (!answer || answer.status === 503) continue;
      if (answer.status >= 300) wrongAnswers.push(`${answer.status} ${path} ${answer.text}`);
      if (answer.status < 500) return answer.text;
    }
    return "{}";
  }
  const read = async (store: Store, path: string) => {
    return JSON.parse(await send(`/stores/${store.id}/${path}`, store.owner.token));
  };

  /** Ticks the line or unticks it, and records one more bun baked. */
  async function checkOff(): Promise<void> {
    const stamp = { date: today, at: Date.now(), turn: done.checks, productId: bun.id };
    const events = [
      { ...stamp, id: randomUUID(), type: "check", kind: "walk_in", on: done.checks % 2 === 0 },
      { ...stamp, id: randomUUID(), type: "bake", bakeId: randomUUID(), units: 1 },
    ];
    await send("/kitchen/events", tablet.token, { events });
    done.checks++;
  }

  async function addPhoto(): Promise<void> {
    const id = randomUUID();
    const path = `/photos?storeId=${kitchen.id}&id=${id}&type=display`;
    await send(path, kitchen.owner.token, await smallJpeg());
    done.photos.push(id);
  }

  /** A store's first file gives it a menu, and so its first sheet. Later ones reach further back. */
  async function importFile(): Promise<void> {
    const store = stores[done.uploads.length % stores.length] ?? kitchen;
    const earlier = Math.floor(done.uploads.length / stores.length);
    const file = salesFile(ITEMS, addDays(today, -1 - earlier * DAYS_A_FILE), DAYS_A_FILE);
    const path = `/stores/${store.id}/uploads`;
    const { id } = JSON.parse(await send(`${path}?name=sales.csv`, store.owner.token, file));
    await send(`${path}/${id}/confirm`, store.owner.token, {});
    done.uploads.push({ store, id });
  }

  async function keepDoing(act: () => Promise<void>, pause: number): Promise<void> {
    for (; state.working; await sleep(pause)) await act();
  }
  const users = [keepDoing(checkOff, 30), keepDoing(addPhoto, 150), keepDoing(importFile, 400)];
  const withSheet = () => [kitchen, ...stores.slice(0, done.uploads.length)];

  /** Lets the users finish, waits for the jobs, and checks all that they can see. */
  async function finish(mailbox: ParsedMail[]): Promise<string> {
    state.working = false;
    await Promise.all(users);
    const eventually = { timeout: CATCH_UP_MS, interval: 250 };
    for (const { store, id } of done.uploads) {
      const upload = () => read(store, `uploads/${id}`);
      await vi.waitUntil(async () => (await upload()).status !== "importing", eventually);
      expect(await upload()).toMatchObject({ status: "done", error: null });
    }
    for (const store of withSheet()) {
      const mails = () => mailbox.filter(({ to }) => [to].flat()[0]?.text === store.owner.email);
      await vi.waitUntil(() => mails().length > 0, eventually);
      expect(new Set(mails().map(({ messageId }) => messageId)).size).toBe(1);
      const { status, progress } = await read(store, "today");
      expect([status, progress]).toEqual([
        "ready",
        store === kitchen ? { done: done.checks % 2, total: 1 } : { done: 0, total: ITEMS.length },
      ]);
    }
    for (const id of done.photos)
      await send(`/stores/${kitchen.id}/photos/${id}/full`, kitchen.owner.token);
    expect(wrongAnswers).toEqual([]);
    return [
      `${done.checks} check-offs, ${done.photos.length} photos, ${done.uploads.length} imports`,
      `${withSheet().length} sheets, ${mailbox.length} mails, ${state.retries} requests sent again`,
    ].join(", ");
  }

  async function expectTotals(db: Database): Promise<void> {
    const all = (table: "kitchenDays" | "photos" | "imports" | "kitchenEvents") => {
      return db.selectFrom(table).selectAll().execute();
    };
    expect(await all("kitchenDays")).toMatchObject([{ extraMade: done.checks }]);
    expect(await all("kitchenEvents")).toHaveLength(2 * done.checks);
    expect(await all("photos")).toHaveLength(done.photos.length);
    expect(await all("imports")).toMatchObject(done.uploads.map(() => ({ status: "live" })));
    const { sold } = await db
      .selectFrom("dailySales")
      .select((eb) => eb.fn.sum("quantity").as("sold"))
      .executeTakeFirstOrThrow();
    expect(sold).toBe(done.uploads.length * DAYS_A_FILE * ITEMS.length * UNITS_A_DAY);
  }

  /** Resolves once each kind of user has been answered again. */
  async function progress(): Promise<void> {
    const counts = () => [done.checks, done.photos.length, done.uploads.length];
    const before = counts();
    await vi.waitUntil(() => counts().every((count, at) => count > (before[at] ?? 0)), MINUTE);
  }

  return { progress, finish, expectTotals };
}
