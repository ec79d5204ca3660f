// Runs in the browser. The build puts the list of files, and a hash of their contents, in front of it.
/* global BUILD, FILES, self, caches */

const CACHE = `hqms-${BUILD}`;
const SCOPE = self.registration.scope;
const PAGE = new URL('index.html', SCOPE).href;

async function install() {
  const cache = await caches.open(CACHE);
  await cache.addAll(FILES.map((file) => new Request(new URL(file, SCOPE), { cache: 'no-cache' })));
  // A Wi-Fi login page answers 200 to everything, and must not be kept as the app.
  const page = await (await cache.match(PAGE)).text();
  if (!page.includes(BUILD)) throw new Error('This is not the page that was built.');
  await self.skipWaiting();
}

async function activate() {
  for (const name of await caches.keys())
    if (name !== CACHE && name.startsWith('hqms-')) await caches.delete(name);
  await self.clients.claim();
}

// The stored app comes first, because a dead zone often hangs a request instead of failing it.
// A new build installs in the background and is used from the next load.
async function answer(request) {
  const cache = await caches.open(CACHE);
  const stored = await cache.match(request.mode === 'navigate' ? PAGE : request, { ignoreVary: true });
  return stored ?? fetch(request);
}

self.addEventListener('install', (event) => event.waitUntil(install()));
self.addEventListener('activate', (event) => event.waitUntil(activate()));
self.addEventListener('fetch', (event) => {
  const { request } = event;
  // The API lies outside the scope, so no record is ever stored here.
  if (request.method === 'GET' && request.url.startsWith(SCOPE)) event.respondWith(answer(request));
});
