// Computes climate.json from the WMO's station normals: node scripts/climate.ts FOLDER
import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

const OUTPUT = new URL("../apps/server/src/platform/weather/climate.json", import.meta.url);
const DAYS_IN_MONTH = [31, 28.25, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
const MISSING = -99.9;
const NEIGHBOURS = [-1, 0, 1];

/** By id, latitude and longitude, since ids repeat. */
function readStations(
  element: string,
): Map<string, { lat: number; lon: number; months: number[] }> {
  const text = readFileSync(
    join(process.argv[2] ?? ".", `wmo_normals_9120_${element}.csv`),
    "utf8",
  );
  const stations = text
    .trim()
    .split("\n")
    .slice(1)
    .flatMap((line) => {
      const cells = line.split(",").map(Number);
      const [id, lat = NaN, lon = NaN] = [cells[2], cells[4], cells[5]];
      // From the end, since a station's name may hold a comma.
      const months = cells.slice(-13, -1);
      const sound =
        Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && months.every((value) => value > MISSING);
      return sound ? [[`${id} ${lat} ${lon}`, { lat, lon, months }] as const] : [];
    });
  return new Map(stations);
}

const rainDays = readStations("DP01");
const cells = new Map<string, { weight: number; values: number[] }[]>();
for (const [key, { lat, lon, months }] of readStations("TAVG")) {
  const rain = rainDays.get(key)?.months.map((days, month) => days / (DAYS_IN_MONTH[month] ?? 30));
  if (!rain || rain.some((chance) => chance > 1)) continue;
  const values = [...months.map((degrees) => 10 * degrees), ...rain.map((chance) => 100 * chance)];
  for (const y of NEIGHBOURS.map((step) => Math.round(lat) + step)) {
    for (const x of NEIGHBOURS.map((step) => Math.round(lon) + step)) {
      const weight = 1 / (0.1 + (y - lat) ** 2 + (x - lon) ** 2);
      cells.set(`${y},${x}`, [...(cells.get(`${y},${x}`) ?? []), { weight, values }]);
    }
  }
}

const means = Array.from(cells, ([cell, stations]) => {
  const weights = stations.reduce((sum, { weight }) => sum + weight, 0);
  const mean = (index: number): number =>
    Math.round(
      stations.reduce((sum, { weight, values }) => sum + weight * (values[index] ?? 0), 0) /
        weights,
    );
  return [cell, Array.from({ length: 24 }, (_, index) => mean(index)).join(" ")];
});
writeFileSync(OUTPUT, JSON.stringify(Object.fromEntries(means)));
