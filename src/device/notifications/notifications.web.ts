import type { Alert, AlertStatus, Notifications } from './types';

/** A page cannot hand a notification to the system for later, so each waits here. Its value takes it away. */
const alerts = new Map<string, () => void>();

async function status(): Promise<AlertStatus> {
  if (!window.isSecureContext || !('Notification' in window)) return 'unsupported';
  return ({ default: 'unasked', denied: 'denied', granted: 'pageOnly' } as const)[Notification.permission];
}

/** Answers the notifications that it put up. */
async function show({ id, title, body }: Alert): Promise<Notification[]> {
  if (document.visibilityState === 'visible' || (await status()) !== 'pageOnly') return [];
  const options = { tag: id, body, requireInteraction: true };
  // Tablets' browsers notify only through a service worker.
  const worker = await navigator.serviceWorker?.getRegistration();
  if (!worker) return [new Notification(title, options)];
  await worker.showNotification(title, options);
  return worker.getNotifications({ tag: id });
}

async function cancel(id: string): Promise<void> {
  alerts.get(id)?.();
  alerts.delete(id);
}

export const notifications: Notifications = {
  status,
  cancel,

  async request() {
    if ((await status()) === 'unasked') await Notification.requestPermission();
    return status();
  },

  openSettings: async () => 'unsupported',

  async schedule(alert) {
    await cancel(alert.id);
    let shown: Promise<Notification[]> | undefined;
    const timeout = setTimeout(() => {
      shown = show(alert).catch((error: unknown) => {
        console.warn('No notification shown', error);
        return [];
      });
    }, alert.at - Date.now());
    alerts.set(alert.id, () => {
      clearTimeout(timeout);
      void shown?.then((all) => all.forEach((notification) => notification.close()));
    });
  },

  ids: async () => [...alerts.keys()],
};
