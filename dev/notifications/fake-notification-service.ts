import type {
  AlertNotification,
  NotificationService,
} from '@/services/notifications/notification-service';
import { createObservable, type Observable } from '@/utils/observable';

export interface FakeNotificationService extends NotificationService {
  /** The phone's notification list, oldest first. */
  delivered: Observable<AlertNotification[]>;
  permission: Observable<boolean>;
  /** Before the app has subscribed, this is the tap that launches it. */
  openNotification: (alertId: string | null) => void;
}

export function createFakeNotificationService(): FakeNotificationService {
  const delivered = createObservable<AlertNotification[]>([]);
  const permission = createObservable(true);
  const lastReceived = createObservable<AlertNotification | null>(null);
  const pendingTap = createObservable<{ alertId: string | null } | null>(null);

  return {
    delivered,
    permission,
    openNotification: (alertId) => pendingTap.set({ alertId }),
    register: async () => {},
    unregister: async () => delivered.set([]),
    hasPermission: async () => permission.get(),
    async showAlert(notification) {
      if (!permission.get()) return;
      delivered.set([...delivered.get().filter(({ id }) => id !== notification.id), notification]);
      lastReceived.set(notification);
    },
    onReceive: lastReceived.subscribe,
    onOpen(listener) {
      function consumeTap() {
        const tap = pendingTap.get();
        if (!tap) return;
        pendingTap.set(null);
        listener(tap.alertId);
      }
      consumeTap();
      return pendingTap.subscribe(consumeTap);
    },
  };
}
