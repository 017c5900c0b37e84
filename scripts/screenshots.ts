// Retakes the docs' pictures from the demo: npm run build:web && node scripts/screenshots.ts
import { chromium, type Page } from "@playwright/test";
import sharp from "sharp";
import { catchUp } from "../apps/server/src/features/demo/catch-up.ts";
import { DEMO_MANAGER, DEMO_STORES } from "../apps/server/src/features/demo/stores.ts";
import { startSession } from "../apps/server/src/features/sign-in/sessions.ts";
import { listen } from "../apps/server/src/listen.ts";
import { openTestDaybake } from "../apps/server/src/testing/daybake.ts";
import { pairTablet } from "../e2e/harness/kitchen.ts";
import { SIZES } from "../e2e/harness/screenshots.ts";
import { ensureChromium } from "./chromium.js";

const TODAY = "2027-03-19";

await using daybake = await openTestDaybake({ now: `${TODAY}T04:12:00Z` });
await catchUp(daybake.services);
await daybake.runJobs();
await using server = await listen(daybake.services);
const token = await startSession(daybake.services, DEMO_MANAGER);
const product = await daybake.db
  .selectFrom("products")
  .innerJoin("stores", "stores.id", "storeId")
  .select(["products.id", "storeId"])
  .where("stores.name", "=", DEMO_STORES[0]?.name ?? "")
  .orderBy("position")
  .executeTakeFirstOrThrow();

const SCREENS = {
  today: "/",
  why: `/sheets/${TODAY}/${product.id}`,
  "days-ahead": "/sheets",
  insights: "/insights",
  scorecard: "/scorecard",
  calendar: "/calendar",
  orders: "/orders",
  stance: "/stance",
  menu: "/menu",
  product: `/menu/${product.id}`,
  "till-items": "/till-items",
};

async function save(page: Page, name: string): Promise<void> {
  await page.getByRole("heading", { level: 2 }).last().waitFor();
  await sharp(await page.screenshot())
    .png({ palette: true })
    .toFile(`docs/images/${name}.png`);
}

await using browser = await chromium.launch({ executablePath: ensureChromium() || undefined });
const value = JSON.stringify({ token, email: DEMO_MANAGER });
const page = await browser.newPage({
  baseURL: server.url,
  viewport: SIZES.phone,
  deviceScaleFactor: 2,
  locale: "en-GB",
  storageState: {
    cookies: [],
    origins: [{ origin: server.url, localStorage: [{ name: "daybake.session", value }] }],
  },
});
for (const [name, path] of Object.entries(SCREENS)) {
  await page.goto(`/app${path}`, { waitUntil: "networkidle" });
  await save(page, name);
}
await pairTablet(page, daybake, { id: product.storeId });
await save(page, "kitchen");
