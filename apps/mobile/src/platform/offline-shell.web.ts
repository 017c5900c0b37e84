import { isOffline } from "./network";

const SCOPE = "/app/";

/** Lets the web build start without a connection. Browsers allow it over HTTPS or on localhost. */
export function keepShellOffline(): void {
  if (__DEV__ || !("serviceWorker" in navigator)) return;
  const { serviceWorker } = navigator;
  serviceWorker.register(`${SCOPE}service-worker.js`, { scope: SCOPE }).catch(() => {});
  // On a first visit the page's files were fetched before the worker could see them.
  new PerformanceObserver((entries) => {
    const files = entries.getEntries().map((entry) => entry.name);
    const own = files.filter((file) => file.startsWith(location.origin + SCOPE));
    if (own.length > 0) void serviceWorker.ready.then(({ active }) => active?.postMessage(own));
  }).observe({ type: "resource", buffered: true });
}

/** For a page that is left open for weeks: reloads it if the server has another build by now. */
export async function loadNewerBuild(): Promise<void> {
  if (isOffline()) return;
  const running = document.querySelector("script[src]")?.getAttribute("src");
  const page = await fetch(SCOPE).catch(() => undefined);
  const html = page?.ok ? await page.text().catch(() => "") : "";
  if (running && html.includes("/_expo/static/") && !html.includes(running)) location.reload();
}
