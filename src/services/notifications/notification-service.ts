import type { Severity } from '@/types/api';

export interface AlertNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  /** Null for a summary of several alerts. */
  alertId: string | null;
  severity: Severity;
  title: string;
  body: string;
  /** Updates the notification list without a banner or a sound. */
  isSilent: boolean;
}

type Unsubscribe = () => void;

export interface NotificationService {
  /** Prepares the phone to notify a signed-in user. Asks for permission the first time. */
  register: () => Promise<void>;
  /** Stops the background check and removes the delivered notifications. */
  unregister: () => Promise<void>;
  hasPermission: () => Promise<boolean>;
  /** Does nothing without permission. */
  showAlert: (notification: AlertNotification) => Promise<void>;
  /** Calls `listener` when a notification is delivered while the app is in the foreground. */
  onReceive: (listener: () => void) => Unsubscribe;
  /** Calls `listener` once for each tap, including the one that launched the app. */
  onOpen: (listener: (alertId: string | null) => void) => Unsubscribe;
}
