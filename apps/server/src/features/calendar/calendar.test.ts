import { expect, test } from "vitest";
import { setup } from "../../testing/setup.ts";
import { daysOf, storeThatSold } from "../../testing/trade.ts";

const DAY = "2027-03-12";
const hint = { date: DAY, direction: "busier", size: "large" };

async function calendar(units = daysOf(35, 100)) {
  const daybake = await setup();
  const store = await storeThatSold(daybake, units);
  const call = (method, path, body) =>
    daybake.request(method, `/stores/${store.id}${path}`, store.owner.token, body);
  const planned = async () =>
    (await call("GET", `/sheets/${DAY}`)).body.sections[0]?.lines[0].quantity;
  const checks = async () => (await call("GET", "/closed-checks")).body.days;
  return { ...daybake, call, planned, checks };
}

test("a hint, a partial closure and a full one each change a later sheet, until removed", async () => {
  const { call, planned } = await calendar();
  const usual = await planned();
  const day = async () => (await call("GET", `/days/${DAY}`)).body;

  await call("POST", "/hints", hint);
  expect((await planned()) / usual).toBeCloseTo(1.35, 1);
  await call("DELETE", `/hints/${(await day()).hints[0].id}`);

  await call("POST", "/closures", {
    date: DAY,
    kind: "partial",
    opensAt: "07:00",
    closesAt: "12:00",
  });
  expect(await planned()).toBeLessThan(0.7 * usual);
  await call("DELETE", `/closures/${(await day()).closure.id}`);
  expect(await planned()).toBe(usual);

  await call("POST", "/closures", { date: "2027-03-11", lastDate: "2027-03-13", kind: "full" });
  expect(await planned()).toBeUndefined();
});

test("closures and hints keep to their dates, times and counts", async () => {
  const { call } = await calendar([1]);
  const refusedFor = async (path, body) => (await call("POST", path, body)).body.field;
  expect(await refusedFor("/closures", { date: "2027-03-09", kind: "full" })).toBe("date");
  expect(await refusedFor("/hints", { ...hint, date: "2028-03-10" })).toBe("date");
  expect(
    await refusedFor("/closures", {
      date: DAY,
      kind: "partial",
      opensAt: "14:00",
      closesAt: "10:00",
    }),
  ).toBe("closesAt");

  await call("POST", "/closures", { date: DAY, kind: "full" });
  expect(await refusedFor("/closures", { date: "2027-03-11", lastDate: DAY, kind: "full" })).toBe(
    "date",
  );
  expect((await call("GET", "/days/2027-03-11")).body.closure).toBeNull();

  const hints = await Promise.all([1, 2, 3, 4].map(() => call("POST", "/hints", hint)));
  expect(hints.filter(({ status }) => status === 200)).toHaveLength(3);
});

test("an empty day is asked about once a later day is reported, and an answer can be corrected", async () => {
  const { call, checks } = await calendar([...daysOf(28, 100), null, 100, null]);
  expect(await checks()).toEqual([
    { date: "2027-03-07", salesTotal: 0, usualSales: 10_000, closedCheck: "asked" },
  ]);

  await call("PUT", "/closed-checks/2027-03-07", { answer: "closed" });
  expect(await checks()).toMatchObject([{ closedCheck: "closed" }]);
  await call("PUT", "/closed-checks/2027-03-07", { answer: "open" });
  expect((await call("GET", "/days/2027-03-07")).body).toMatchObject({
    closure: null,
    closedCheck: "open",
  });
  expect((await call("PUT", "/closed-checks/2027-03-08", { answer: "closed" })).status).toBe(404);
});

test("a moving holiday is shown beside last year's, and beside the same weekday", async () => {
  const { call } = await calendar([1]);
  const { yearEarlier, sameHoliday } = (await call("GET", "/days/2027-03-29")).body;
  expect([yearEarlier.date, sameHoliday.date]).toEqual(["2026-03-30", "2026-04-06"]);
});
