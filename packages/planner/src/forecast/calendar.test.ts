import { expect, test } from "vitest";
import { errorOn, madeUpStore, planOn, reasonOf, seeded } from "../testing/made-up.ts";

test("each weekday gets its own level", () => {
  const store = madeUpStore({ days: 91 });
  for (let day = 84; day < 91; day++) expect(errorOn(store, day)).toBeLessThan(0.1);
});

test("a trend that doubles sales in a year is followed", () => {
  const store = madeUpStore({ days: 300, effect: (day) => 2 ** (day / 365) });
  expect(errorOn(store, 299)).toBeLessThan(0.08);
});

test("last year's ramp into summer is expected before it shows", () => {
  const effect = (day) => 1 + 1.5 * Math.exp(-((((day % 365) - 200) / 30) ** 2));
  const store = madeUpStore({ days: 730 + 150, effect });
  const plan = planOn(store, 730 + 178);
  expect(effect(730 + 149)).toBeLessThan(1.1);
  expect(effect(730 + 178)).toBeGreaterThan(1.8);
  expect(errorOn(store, 730 + 178)).toBeLessThan(0.2);
  expect(reasonOf(plan, "season").amount).toBeGreaterThan(15);
});

test("a holiday that moves is learned by name, with its eve and the day after", () => {
  const ascension = [136, 493, 878, 1228];
  const effects = new Map([
    [-1, 1.5],
    [0, 2],
    [1, 0.7],
  ]);
  const store = madeUpStore({
    days: 1230,
    calendar: (day) => (ascension.includes(day) ? { holiday: "Ascension Day" } : {}),
    effect: (day) => ascension.reduce((all, at) => all * (effects.get(day - at) ?? 1), 1),
  });
  for (const day of [1227, 1228, 1229]) expect(errorOn(store, day)).toBeLessThan(0.17);
  expect(reasonOf(planOn(store, 1227), "before-holiday").name).toBe("Ascension Day");
  expect(reasonOf(planOn(store, 1228), "holiday").amount).toBeGreaterThan(60);
  expect(reasonOf(planOn(store, 1229), "after-holiday").amount).toBeLessThan(-15);
});

test("a store's first holiday is taken to be somewhat like its Sundays", () => {
  const store = madeUpStore({ days: 71, calendar: (day) => (day === 71 ? { holiday: "X" } : {}) });
  const { expected } = planOn(store, 71);
  expect(expected).toBeGreaterThan(store.truth(71) * 1.2);
  expect(expected).toBeLessThan(store.truth(69));
});

test("one item's rush on New Year's Eve is remembered for that item alone", () => {
  const eves = [363, 729, 1094];
  const effect = (day, item) => (item === 2 && eves.includes(day) ? 4 : 1);
  const store = madeUpStore({ days: 1094, effect });
  expect(errorOn(store, 1094, 2)).toBeLessThan(0.3);
  expect(errorOn(store, 1094, 0)).toBeLessThan(0.25);
});

test("school holidays are learned, and expected from their first day", () => {
  const off = (day) => day % 63 >= 47;
  const store = madeUpStore({
    days: 425,
    calendar: (day) => ({ schoolHoliday: off(day) }),
    effect: (day) => (off(day) ? 0.75 : 1),
  });
  expect(errorOn(store, 425)).toBeLessThan(0.1);
  expect(reasonOf(planOn(store, 425), "school-holiday").amount).toBeLessThan(-20);
});

test("a festival that moves is learned from one earlier year, whatever direction was stated", () => {
  const during = (day) => (day >= 170 && day < 175) || day >= 548;
  for (const effect of ["busier", "slower"]) {
    const store = madeUpStore({
      days: 548,
      calendar: (day) => (during(day) ? { events: [{ name: "Regatta", effect }] } : {}),
      effect: (day) => (during(day) ? 1.8 : 1),
    });
    expect(errorOn(store, 548)).toBeLessThan(0.15);
    expect(reasonOf(planOn(store, 548), "event").name).toBe("Regatta");
  }
});

test("an event never seen before moves the plan modestly, the way that was stated", () => {
  const store = madeUpStore({ days: 60 });
  const usual = planOn(store, 60).expected;
  const withEvent = (effect) => {
    store.calendar[60] = { events: [{ name: "Fair", effect }] };
    return planOn(store, 60).expected / usual;
  };
  expect(withEvent("busier")).toSatisfy((ratio) => ratio > 1.05 && ratio < 1.2);
  expect(withEvent("slower")).toSatisfy((ratio) => ratio > 0.85 && ratio < 0.97);
});

test("warmth and rain are learned from the store's own days", () => {
  const chance = seeded(3);
  const weather = Array.from({ length: 400 }, () => ({
    temperature: 12 + 4 * chance.normal(),
    rain: chance.uniform() < 0.3 ? 8 : 0,
  }));
  const store = madeUpStore({
    days: 365,
    calendar: (day) => weather[day],
    effect: (day) => 1.03 ** (weather[day].temperature - 12) * (weather[day].rain ? 0.8 : 1),
  });
  const planFor = (temperature, rain) => {
    store.calendar[365] = { temperature, rain };
    return planOn(store, 365);
  };
  const mild = planFor(12, 0).expected;
  expect(planFor(18, 0).expected / mild).toBeCloseTo(1.03 ** 6, 1);
  expect(planFor(12, 8).expected / mild).toBeCloseTo(0.8, 1);
  expect(reasonOf(planFor(6, 8), "weather").amount).toBeLessThan(-15);
});

test("hints move demand by their size, and combine up to a half", () => {
  const store = madeUpStore({ days: 60 });
  const usual = planOn(store, 60).expected;
  const hinted = (...hints) => {
    store.calendar[60] = { hints: hints.map(([direction, size]) => ({ direction, size })) };
    return planOn(store, 60).expected / usual;
  };
  const large = ["busier", "large"];
  expect(hinted(["busier", "small"])).toBeCloseTo(1.1, 1);
  expect(hinted(["slower", "medium"])).toBeCloseTo(0.8, 1);
  expect(hinted(large, ["slower", "small"])).toBeCloseTo(1.25, 1);
  expect(hinted(large, large, large)).toBeCloseTo(1.5, 1);
});

test("hinted days that came true are not taken for a new level", () => {
  const hinted = (day) => day >= 55 && day < 60;
  const store = madeUpStore({
    days: 60,
    calendar: (day) => (hinted(day) ? { hints: [{ direction: "busier", size: "large" }] } : {}),
    effect: (day) => (hinted(day) ? 1.35 : 1),
  });
  expect(errorOn(store, 60)).toBeLessThan(0.08);
});

test("closed days plan nothing and teach nothing, and partly open days count by their share", () => {
  const shares = new Map([
    [55, 0],
    [56, 0],
    [57, 0.4],
    [58, 0.4],
    [59, 0.4],
    [61, 0.5],
    [62, 0],
  ]);
  const store = madeUpStore({
    days: 60,
    calendar: (day) => ({ openShare: shares.get(day) }),
    effect: (day) => shares.get(day) ?? 1,
  });
  expect(errorOn(store, 60)).toBeLessThan(0.1);
  expect(errorOn(store, 61)).toBeLessThan(0.1);
  expect(reasonOf(planOn(store, 61), "partly-open").amount).toBeLessThan(-60);
  expect(planOn(store, 62)).toMatchObject({ quantity: 0, reasons: [{ kind: "closed" }] });
});
