import { os, type Device } from './device.ts';
import type { Untyped } from '../harness/untyped.ts';

const OPEN = 'expo.modules.notifications.actions.DEFAULT';

/** With the app dead, only the last response is there for the next launch to find. */
export function tapNotification(device: Device, shown: Untyped, button = OPEN) {
  const { date, ...request } = shown;
  const response = { actionIdentifier: button, notification: { date, request } };
  device.notifications.lastResponse = response;
  device.events.emit('notification-response', response);
}

function present(device: Device, request: Untyped) {
  const { allowed, shown, channels } = device.notifications;
  if (!allowed) return;
  // Android's sound and banner are the channel's, not the notification's.
  const loud = os === 'ios' || channels.get(request.trigger?.channelId)?.importance >= 6;
  shown.push({ ...request, date: Date.now(), sounded: Boolean(request.content.sound) && loud });
}

export function presentDueNotifications(device: Device, now = Date.now()) {
  for (const [identifier, request] of device.notifications.scheduled) {
    if (request.trigger.date > now) continue;
    device.notifications.scheduled.delete(identifier);
    present(device, request);
  }
}

export function notifications(device: Device) {
  const state = device.notifications;
  return {
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler: () => undefined,
    setNotificationChannelAsync: async (id: string, channel: Untyped) =>
      state.channels.set(id, channel),
    setNotificationCategoryAsync: async (id: string, buttons: Untyped[]) =>
      state.categories.set(id, buttons),
    async requestPermissionsAsync() {
      // Android 13 shows no prompt for an app that has no channel yet.
      state.allowed = os === 'ios' || state.channels.size > 0;
      return { granted: state.allowed };
    },
    async scheduleNotificationAsync(request: Untyped) {
      if (request.trigger?.type !== 'date') return present(device, request);
      if (os === 'ios' && request.trigger.date <= Date.now()) {
        throw new Error('time interval must be greater than 0');
      }
      state.scheduled.set(request.identifier, request);
    },
    getAllScheduledNotificationsAsync: async () => [...state.scheduled.values()],
    cancelScheduledNotificationAsync: async (id: string) => state.scheduled.delete(id),
    dismissNotificationAsync: async () => undefined,
    dismissAllNotificationsAsync: async () => void state.shown.splice(0),
    getLastNotificationResponse: () => state.lastResponse,
    clearLastNotificationResponse: () => void (state.lastResponse = null),
    addNotificationResponseReceivedListener: (listener: Untyped) =>
      device.listen('notification-response', listener),
  };
}
