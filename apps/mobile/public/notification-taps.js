// Runs inside the service worker, the only place that hears a tap on a notification.
self.addEventListener('notificationclick', (event) => {
  const { notification, action } = event;
  notification.close();
  const tellApp = async () => {
    const pages = await self.clients.matchAll({ type: 'window' });
    const open = pages.find(({ url }) => !/^\/(desk|api)\b/.test(new URL(url).pathname));
    const page = await (open ? open.focus() : self.clients.openWindow('/'));
    page?.postMessage({
      type: 'notification-tap',
      orderId: notification.data?.orderId,
      button: action,
    });
  };
  event.waitUntil(tellApp());
});
