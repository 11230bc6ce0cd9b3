const STATIC = /^\/(_expo\/static|assets)\//;

async function keepLoadedFiles(): Promise<void> {
  await navigator.serviceWorker.register('/offline.js');
  // The scripts' names hold a hash of their content, so each build gets a cache of its own.
  const build = [...document.querySelectorAll<HTMLScriptElement>('script[defer]')]
    .map(script => script.src)
    .join();
  const cache = await caches.open(build);
  const keep = async (url: string) => (await cache.match(url)) ?? cache.add(url);
  new PerformanceObserver(loaded => {
    for (const { name } of loaded.getEntries())
      if (STATIC.test(new URL(name).pathname)) keep(name).catch(() => undefined);
  }).observe({ type: 'resource', buffered: true });
  await keep('/');
  for (const name of await caches.keys()) if (name !== build) await caches.delete(name);
}

/** Keeps the app's own code and fonts, never an answer of the API, for public/offline.js to serve. */
export function keepShellOffline(): void {
  // A private window may refuse; the app then works as before, while connected.
  if (!__DEV__) keepLoadedFiles().catch(() => undefined);
}
