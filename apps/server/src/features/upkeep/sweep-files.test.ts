import { globSync, mkdirSync, symlinkSync, utimesSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";
import { after, DAY } from "../../platform/clock.ts";
import { setup } from "../../testing/setup.ts";

test("what a killed process left is removed after a day, and nothing else is", async () => {
  const { folder, clock, tick } = await setup();
  const at = (name) => join(folder, name);
  const age = (name, days) => utimesSync(at(name), clock.now(), after(clock.now(), -days * DAY));
  for (const name of ["photos/a", "staging-old", "staging-new"]) {
    mkdirSync(at(name), { recursive: true });
  }
  symlinkSync(at("photos"), at("staging-old/photos"));
  for (const [name, days] of Object.entries({ "1.jpg": 2, "2.part": 2, "3.part": 0 })) {
    writeFileSync(at(`photos/a/${name}`), "");
    age(`photos/a/${name}`, days);
  }
  age("staging-old", 2);
  age("staging-new", 0);

  await tick();
  expect(globSync(["staging-*", "photos/a/*"], { cwd: folder }).toSorted()).toEqual([
    "photos/a/1.jpg",
    "photos/a/3.part",
    "staging-new",
  ]);
});
