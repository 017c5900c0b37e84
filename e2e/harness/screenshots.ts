import { join } from "node:path";
import type { Page } from "@playwright/test";
import { inEachScheme } from "./schemes.ts";

export const SIZES = {
  small: { width: 360, height: 740 },
  phone: { width: 390, height: 844 },
  tablet: { width: 1180, height: 820 },
  laptop: { width: 1440, height: 900 },
};

/**
 * Saves `NAME-SIZE-SCHEME.png` for the four sizes, light and dark, in the folder that `SCREENSHOTS`
 * names. Without that setting it does nothing, so a call can stay in a test.
 */
export async function screenshots(page: Page, name: string): Promise<void> {
  const folder = process.env.SCREENSHOTS;
  if (!folder) return;
  const original = page.viewportSize() ?? SIZES.phone;
  for (const [size, viewport] of Object.entries(SIZES)) {
    await page.setViewportSize(viewport);
    await inEachScheme(page, async (scheme) => {
      await page.screenshot({ path: join(folder, `${name}-${size}-${scheme}.png`) });
    });
  }
  await page.setViewportSize(original);
}
