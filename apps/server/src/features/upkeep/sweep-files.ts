import { glob, lstat, rm } from "node:fs/promises";
import { join } from "node:path";
import { after, DAY } from "../../platform/clock.ts";
import { UNFINISHED } from "../../platform/files.ts";
import type { Job } from "../../platform/jobs.ts";
import { STAGING } from "../backup/archive.ts";
import { PHOTO_FOLDERS } from "../photos/files.ts";

const LEFT_BEHIND = [
  `${STAGING}*`,
  ...Object.values(PHOTO_FOLDERS).map((folder) => `${folder}/*/*${UNFINISHED}`),
];

/** Removes the half-written backups and photos of processes that were killed. */
export const sweepFiles: Job = {
  name: "sweep-files",
  schedule: "47 12 * * *",
  async run({ config, clock }) {
    for await (const name of glob(LEFT_BEHIND, { cwd: config.DAYBAKE_DATA })) {
      const path = join(config.DAYBAKE_DATA, name);
      // One that is being written may be finished and gone by now.
      const found = await lstat(path).catch(() => undefined);
      if (found && found.mtime < after(clock.now(), -DAY)) {
        await rm(path, { recursive: true, force: true });
      }
    }
  },
};
