// Retakes the README's pictures from the demo: npm run build:web && node scripts/screenshots.ts
import { chromium } from "@playwright/test";
import { catchUp } from "../apps/server/src/features/demo/catch-up.ts";
import { DEMO_MANAGER } from "../apps/server/src/features/demo/stores.ts";
import { startSession } from "../apps/server/src/features/sign-in/sessions.ts";
import { listen } from "../apps/server/src/listen.ts";
import { openTestDaybake } from "../apps/server/src/testing/daybake.ts";
import { ensureChromium } from "./chromium.js";

const SCREENS = { today: "/", insights: "/insights", calendar: "/calendar" };

await using daybake = await openTestDaybake({ now: "2027-03-19T04:12:00Z" });
await catchUp(daybake.services);
await using server = await listen(daybake.services);
const token = await startSession(daybake.services, DEMO_MANAGER);

await using browser = await chromium.launch({ executablePath: ensureChromium() || undefined });
const value = JSON.stringify({ token, email: DEMO_MANAGER });
const page = await browser.newPage({
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 2,
  locale: "en-GB",
  storageState: {
    cookies: [],
    origins: [{ origin: server.url, localStorage: [{ name: "daybake.session", value }] }],
  },
});
for (const [name, path] of Object.entries(SCREENS)) {
  await page.goto(`${server.url}/app${path}`, { waitUntil: "networkidle" });
  await page.screenshot({ path: `docs/images/${name}.png` });
}
