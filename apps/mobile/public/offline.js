// The service worker. It only reads: src/services/device/offlineShell.web.ts fills the cache.
const PAGE = /^\/($|app|console)/;
const STATIC = /^\/(_expo\/static|assets)\//;

async function loadPage(request) {
  const fresh = await fetch(request).catch(() => Response.error());
  return fresh.ok ? fresh : ((await self.caches.match('/', { ignoreVary: true })) ?? fresh);
}

async function loadFile(request) {
  return (await self.caches.match(request, { ignoreVary: true })) ?? fetch(request);
}

self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('fetch', event => {
  const { request } = event;
  const { pathname } = new URL(request.url);
  if (request.mode === 'navigate' && PAGE.test(pathname)) event.respondWith(loadPage(request));
  else if (STATIC.test(pathname)) event.respondWith(loadFile(request));
});
