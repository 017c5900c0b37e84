import type { Page } from "@playwright/test";

/** Resolves once React has drawn a change of size or colour scheme. */
async function redrawn(page: Page): Promise<void> {
  // A screenshot forces frames, even where the test has stopped the page's clock.
  for (let frame = 0; frame < 2; frame++) {
    await page.screenshot({ clip: { x: 0, y: 0, width: 1, height: 1 } });
  }
}

/** Dark first, so that the page is left in light. */
export async function inEachScheme(
  page: Page,
  work: (scheme: "light" | "dark") => Promise<void>,
): Promise<void> {
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    await redrawn(page);
    await work(colorScheme);
  }
}
