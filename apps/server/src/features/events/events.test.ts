import { expect, test } from "vitest";
import { setup } from "../../testing/setup.ts";
import { asOwner, daysOf, storeThatSold } from "../../testing/trade.ts";
import { readCalendarFile } from "./calendar-file.ts";

const ics = (...events) =>
  [
    "BEGIN:VCALENDAR",
    "VERSION:2.0",
    ...events.flatMap((lines) => ["BEGIN:VEVENT", ...lines, "END:VEVENT"]),
    "END:VCALENDAR",
    "",
  ].join("\r\n");
const read = (...events) =>
  readCalendarFile(ics(...events), "Europe/Paris", "2027-03-10").events.map(
    ({ date, lastDate }) => `${date} ${lastDate}`,
  );

async function bakery(units = daysOf(28, 100)) {
  const daybake = await setup();
  return asOwner(daybake, await storeThatSold(daybake, units));
}

test("an event raises its day's sheet until it is removed", async () => {
  const { call, sheet } = await bakery();
  const before = await sheet("2027-03-13");
  await call("POST", "/events", { title: "Market", date: "2027-03-13", kind: "event" });
  expect((await sheet("2027-03-13")).Bun).toBeGreaterThan(before.Bun);
  await call("DELETE", `/events/${(await call("GET", "/events")).body.events[0].id}`);
  expect(await sheet("2027-03-13")).toEqual(before);
});

test("a yearly event comes back, also across New Year", async () => {
  const { call } = await bakery();
  await call("POST", "/events", {
    title: "Winter break",
    date: "2026-12-30",
    lastDate: "2027-01-02",
    yearly: true,
    kind: "school_holiday",
  });
  const { days } = (await call("GET", "/calendar/2027-12-20")).body;
  expect(days.filter(({ events }) => events.length).map(({ date }) => date)).toEqual([
    "2027-12-30",
    "2027-12-31",
    "2028-01-01",
    "2028-01-02",
  ]);
});

test("a day that is usually closed gets a sheet once it is opened", async () => {
  // Yesterday was a Tuesday, so every seventh day from the second is a Thursday.
  const { call, sheet } = await bakery(
    daysOf(28, 100).map((units, day) => (day % 7 === 1 ? null : units)),
  );
  const week = daysOf(7, 0).map((_, day) => ({
    open: day !== 4,
    opensAt: "07:00",
    closesAt: "17:00",
  }));
  expect((await call("PUT", "/hours", { week, sheetTime: "22:00" })).body.field).toBe("sheetTime");
  await call("PUT", "/hours", { week, sheetTime: "03:00" });
  expect(await sheet("2027-03-11")).toEqual({});
  await call("POST", "/closures", {
    date: "2027-03-11",
    kind: "partial",
    opensAt: "07:00",
    closesAt: "17:00",
  });
  const { Bun } = await sheet("2027-03-11");
  expect(Bun).toBeGreaterThan(70);
  expect(Bun).toBeLessThan(130);
});

test("a calendar file can be brought in twice, and its series removed at once", async () => {
  const { call } = await bakery();
  const weekly = [
    "SUMMARY:Marché\\, <b>bio</b>",
    "DTSTART;VALUE=DATE:20270313",
    "RRULE:FREQ=WEEKLY;COUNT=3",
  ];
  const file = new TextEncoder().encode(`\ufeff${ics(weekly)}`);
  for (const _ of [1, 2])
    expect((await call("POST", "/events/file?kind=event", file)).body).toEqual({ count: 3 });
  const { events } = (await call("GET", "/events")).body;
  expect(events.map(({ title }) => title)).toEqual(Array(3).fill("Marché, <b>bio</b>"));
  await call("DELETE", `/events/${events[1].id}?namesakes=true`);
  expect((await call("GET", "/events")).body.events).toEqual([]);
});

test.for([
  [["DTSTART;VALUE=DATE:20270410", "DTEND;VALUE=DATE:20270426"], "2027-04-10 2027-04-25"],
  [["DTSTART;VALUE=DATE:20270410 ", "STATUS:CONFIRMED \t"], "2027-04-10 2027-04-10"],
  [["DTSTART;VALUE=DATE:20270410"], "2027-04-10 2027-04-10"],
  [["DTSTART;VALUE=DATE:20270410", "DTEND;VALUE=DATE:20270410"], "2027-04-10 2027-04-10"],
  [["DTSTART;VALUE=DATE:20270410", "DURATION:P2D"], "2027-04-10 2027-04-11"],
  [["DTSTART:20270409T220000Z", "DTEND:20270411T220000Z"], "2027-04-10 2027-04-11"],
  [
    ["DTSTART;TZID=Europe/Paris:20270410T200000", "DTEND;TZID=Europe/Paris:20270411T020000"],
    "2027-04-10 2027-04-10",
  ],
  [["DTSTART:20270410"], "2027-04-10 2027-04-10"],
  [["DTSTART;TZID=America/New_York:20270403T200000"], "2027-04-04 2027-04-04"],
  [["DTSTART;VALUE=DATE:19900621", "RRULE:FREQ=YEARLY"], "1990-06-21 1990-06-21"],
])("%j covers %s", ([lines, days]) => {
  expect(read(lines)).toEqual([days]);
});

test("a series leaves out its excepted, moved and cancelled days", () => {
  expect(
    read(
      [
        "UID:a",
        "DTSTART;VALUE=DATE:20270306",
        "RRULE:FREQ=WEEKLY;COUNT=4",
        "EXDATE;VALUE=DATE:20270313",
      ],
      ["UID:a", "RECURRENCE-ID;VALUE=DATE:20270320", "DTSTART;VALUE=DATE:20270321"],
      [
        "UID:a",
        "RECURRENCE-ID;VALUE=DATE:20270327",
        "DTSTART;VALUE=DATE:20270327",
        "STATUS:CANCELLED",
      ],
    ),
  ).toEqual(["2027-03-06 2027-03-06", "2027-03-21 2027-03-21"]);
});

const WEEKLY = ["UID:a", "DTSTART;VALUE=DATE:20270403", "RRULE:FREQ=WEEKLY;COUNT=4"];

test.for([
  {
    parts: [["DTSTART;VALUE=DATE:20270403", "RDATE;VALUE=DATE:20270410,20270420"]],
    days: [3, 10, 20],
  },
  { parts: [[...WEEKLY, "EXDATE;VALUE=DATE:20270409,20270410"]], days: [3, 17, 24] },
  {
    parts: [WEEKLY, ["UID:a", "RECURRENCE-ID:20270410T000000", "DTSTART;VALUE=DATE:20270411"]],
    days: [3, 11, 17, 24],
  },
  {
    parts: [
      WEEKLY,
      [
        "UID:a",
        "RECURRENCE-ID;VALUE=DATE;RANGE=THISANDFUTURE:20270410",
        "DTSTART;VALUE=DATE:20270411",
      ],
    ],
    days: [3, 11, 18, 25],
  },
])("a series falls on April's $days", ({ parts, days }) => {
  expect(
    read(...parts)
      .toSorted()
      .map((span) => Number(span.slice(8, 10))),
  ).toEqual(days);
});

test("what is not a calendar, or never ends, is refused with its cause", () => {
  expect(() => readCalendarFile("date,item\n1,2", "UTC", "2027-03-10")).toThrow(
    /not a readable calendar/,
  );
  expect(() => read(["DTSTART;VALUE=DATE:20100101"])).toThrow(/no event from/);
  const daily = ["DTSTART:20240101T090000", "RRULE:FREQ=DAILY"];
  expect(() => read(daily, daily, daily)).toThrow(/more than 5000/);
  expect(() =>
    read(["DTSTART;VALUE=DATE:20270105", "RRULE:FREQ=DAILY;INTERVAL=7;BYDAY=MO"]),
  ).toThrow(/too long|no event/);
});

test("a file that has changed moves and cancels its own events, and no others", async () => {
  const { call } = await bakery();
  const send = (...events) =>
    call("POST", "/events/file?kind=event", new TextEncoder().encode(ics(...events)));
  const event = (title, day, ...more) => [
    `UID:${title}`,
    `SUMMARY:${title}`,
    `DTSTART:202704${day}`,
    ...more,
  ];
  await send(event("Market", 10));
  await send(event("Run", 11), event("Fair", 12));
  await send(event("Run", 13), event("Fair", 12, "STATUS:CANCELLED"));
  expect((await call("GET", "/events")).body.events).toMatchObject([
    { title: "Market", date: "2027-04-10" },
    { title: "Run", date: "2027-04-13" },
  ]);
});
