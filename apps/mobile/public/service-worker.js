// Keeps the web build's page and files, so that it starts offline. It never touches the API.
// Each build has a cache of its own, which is used only once the page and its scripts are all in it.
const PAGE = self.registration.scope;
const HASHED = /\/(_expo\/static|assets)\//;
const PATIENCE_MS = 3000;
const RELOADS = ["no-cache", "reload"];
const PREFIX = "daybake ";

/** Oldest first. */
async function keptBuilds() {
  return (await caches.keys()).filter((name) => name.startsWith(PREFIX));
}

async function keepFiles(urls) {
  const name = (await keptBuilds()).at(-1);
  if (!name) return;
  const cache = await caches.open(name);
  for (const url of urls) if (HASHED.test(url) && !(await cache.match(url))) await cache.add(url);
}

async function keepBuild(page) {
  const html = await page.clone().text();
  const files = [...html.matchAll(/"([^"]+\/_expo\/static\/[^"]+)"/g)].map(([, file]) => file);
  // An error page, or a wifi's sign-in page, is not a build.
  if (!page.ok || files.length === 0) return;
  const name = PREFIX + files.join(" ");
  const cache = await caches.open(name);
  if (!(await cache.match(PAGE))) await cache.addAll(files);
  await cache.put(PAGE, page);
  for (const other of await keptBuilds()) if (other !== name) await caches.delete(other);
}

/** Opening the app never waits: a new build is kept for next time. A reload asks the server first. */
async function openPage(event) {
  const fresh = fetch(PAGE, { cache: "no-cache" });
  event.waitUntil(fresh.then((page) => keepBuild(page.clone())).catch(() => {}));
  const kept = await caches.match(PAGE);
  if (!kept) return fresh;
  if (!RELOADS.includes(event.request.cache)) return kept;
  return Promise.race([
    fresh.then(
      (page) => (page.ok ? page : kept),
      () => kept,
    ),
    new Promise((resolve) => setTimeout(resolve, PATIENCE_MS, kept)),
  ]);
}

self.addEventListener("install", (event) => {
  event.waitUntil(fetch(PAGE).then(keepBuild));
  void self.skipWaiting();
});

self.addEventListener("activate", (event) => event.waitUntil(self.clients.claim()));

self.addEventListener("message", (event) => event.waitUntil(keepFiles(event.data).catch(() => {})));

self.addEventListener("fetch", (event) => {
  const { request } = event;
  if (request.mode === "navigate") event.respondWith(openPage(event));
  else if (request.url.startsWith(PAGE) && HASHED.test(request.url)) {
    const kept = caches.match(request, { ignoreVary: true });
    event.respondWith(kept.then((file) => file ?? fetch(request)));
  }
});
