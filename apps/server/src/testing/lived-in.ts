import { randomUUID } from "node:crypto";
import { addDays } from "@daybake/core/days";
import { todayAt } from "../platform/clock.ts";
import type { TestDaybake } from "./daybake.ts";
import { salesFile, smallJpeg } from "./files.ts";
import { kitchenEvent } from "./kitchen.ts";
import { putOrder } from "./sheets.ts";
import { daysOf, storeThatSold } from "./trade.ts";

/** A store with something of everything: sales, sheets, kitchen records, a calendar and a photo. */
export async function livedInStore(daybake: TestDaybake) {
  const { make, request, clock, tick } = daybake;
  const store = await storeThatSold(daybake, [...daysOf(34, 40), 2], 3);
  const today = todayAt(store, clock);
  const base = `/stores/${store.id}`;
  async function post(path: string, body: unknown, token = store.owner.token): Promise<void> {
    const answer = await request("POST", path, token, body);
    if (answer.status >= 300) throw new Error(`POST ${path}: ${answer.body.error}`);
  }

  await make.member(store, "crew");
  await putOrder(daybake, store.bun, { date: addDays(today, 1), quantity: 12 });
  await post(`${base}/closures`, { date: addDays(today, 3), kind: "full" });
  await post(`${base}/hints`, { date: addDays(today, 2), direction: "busier", size: "small" });
  await post(`${base}/events`, {
    kind: "holiday",
    effect: "busier",
    title: "Fair",
    date: addDays(today, 4),
  });
  await post("/support", { body: "Can we add a second tablet?" });
  await post(`/photos?storeId=${store.id}&id=${randomUUID()}&type=display`, await smallJpeg());
  await post(`${base}/uploads?name=tarts.csv`, salesFile(["Tart"], addDays(today, -40), 7));
  await tick();

  const check = { type: "check", productId: store.bun.id, kind: "walk_in", on: true };
  const { token } = await make.tablet(store);
  await post("/kitchen/events", { events: [kitchenEvent(daybake, check)] }, token);
  await tick();
  return store;
}
