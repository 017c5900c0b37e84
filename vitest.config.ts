import { defineConfig } from "vitest/config";

const FAULTS = "apps/server/src/faults/*.test.ts";

// The fault tests need Linux and Postgres's own programs, so they are a run of their own.
export default defineConfig(({ mode }) => ({
  test: {
    ...(mode === "faults"
      ? { include: [FAULTS] }
      : {
          include: ["packages/*/src/**/*.test.ts", "apps/server/src/**/*.test.ts"],
          exclude: [FAULTS],
        }),
    setupFiles: ["scripts/seed-property-tests.ts"],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
}));
