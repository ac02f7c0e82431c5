/* eslint-env serviceworker */

// Handles presses only. It has no fetch handler, so it caches nothing.
self.addEventListener('notificationclick', event => {
  event.notification.close();
  event.waitUntil(self.clients.openWindow(event.notification.data.url));
});
