import { expect, test } from "vitest";
import { climateAt, climateSummary } from "./climate.ts";

test("a place's months follow its own hemisphere", () => {
  const july = (place) => climateAt(place, 7).temp - climateAt(place, 1).temp;
  expect(july({ lat: 48.86, lon: 2.35 })).toBeGreaterThan(12);
  expect(july({ lat: -33.87, lon: 151.21 })).toBeLessThan(-7);
});

test("the summary says that it is typical, and says so when there is none", () => {
  expect(climateSummary({ lat: 51.45, lon: -2.59 }, "2027-10-05")).toMatch(
    /^Typical for October: 1[0-2] °C, often rainy$/,
  );
  expect(climateSummary({ lat: -45, lon: -130 }, "2027-10-05")).toBe("Weather unavailable.");
});
