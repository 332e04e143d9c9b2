// The part of the service worker that is ours. The build writes sw.js, which loads this file and keeps the app's files on the device.
/* global self, caches, clients */

const APP_URL = self.registration.scope;
const PAGE_TIMEOUT_MS = 3000;

/** The server's page, so that a reload always runs the newest version. The kept one serves when the server is away or slow. */
async function loadPage(request) {
  const answer = fetch(request);
  const timeout = new Promise(resolve => setTimeout(resolve, PAGE_TIMEOUT_MS));
  const response = await Promise.race([answer.catch(() => undefined), timeout]);
  if (response && response.status < 500) return response;
  return (await caches.match(`${APP_URL}index.html`, { ignoreSearch: true, ignoreVary: true })) ?? answer;
}

self.addEventListener('fetch', event => {
  if (event.request.mode === 'navigate') event.respondWith(loadPage(event.request));
});

/** Without `shown`, this only withdraws. Replaced by its tag alone, a notification would change without being shown again. */
async function replaceNotification({ tag, shown }, tabId) {
  for (const notification of await self.registration.getNotifications({ tag })) notification.close();
  if (shown) await self.registration.showNotification(shown.title, { ...shown.options, tag, data: { tabId, target: shown.target } });
}

let lastChange = Promise.resolve();

self.addEventListener('message', event => {
  if (event.data?.type !== 'notification') return;
  const change = () => replaceNotification(event.data, event.source.id);
  event.waitUntil((lastChange = lastChange.then(change, change)));
});

/** Leads to the tab that raised the notification, since another may show another shop. After a reload, to the app's last used tab. */
async function followNotification({ tabId, target }) {
  const tabs = await clients.matchAll({ type: 'window', includeUncontrolled: true });
  const isApp = ({ url }) => url.startsWith(APP_URL) && !url.startsWith(`${APP_URL}order#`);
  const tab = tabs.find(({ id }) => id === tabId) ?? tabs.find(isApp);
  if (!tab) return clients.openWindow(APP_URL);
  tab.postMessage({ type: 'notificationTap', target });
  return tab.focus();
}

self.addEventListener('notificationclick', event => {
  event.notification.close();
  event.waitUntil(followNotification(event.notification.data));
});
