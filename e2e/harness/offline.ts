import { expect, type Page } from "@playwright/test";

/** Resolves once a reload would find the page, its files, and data with that text on the device. */
export async function readyForOffline(page: Page, keptText = ""): Promise<void> {
  const isReady = (): Promise<boolean> =>
    page.evaluate(async (text) => {
      const files = performance.getEntriesByType("resource").map(({ name }) => name);
      const own = ["/app/", ...files.filter((file) => /\/app\/(_expo|assets)/.test(file))];
      const kept = await Promise.all(own.map((file) => caches.match(file)));
      const hasData = Object.values(localStorage).join().includes(text);
      return navigator.serviceWorker.controller !== null && kept.every(Boolean) && hasData;
    }, keptText);
  await expect.poll(isReady).toBe(true);
}
