import Bugsnag from '@bugsnag/expo';

import type { CurrentUserRead } from '@/types/api';

type ReportedUser = Pick<CurrentUserRead, 'id' | 'role'>;

export interface CrashReporter {
  setUser: (user: ReportedUser | null) => void;
  reportError: (error: Error) => void;
}

/** Reports identify a user by id and role only. An empty `apiKey` turns reporting off. */
export function createBugsnagReporter(apiKey: string): CrashReporter {
  if (!apiKey) return { setUser: () => {}, reportError: () => {} };

  let currentUser: ReportedUser | null = null;
  const client = Bugsnag.createClient({
    apiKey,
    // Session payloads carry a device id, and request and log breadcrumbs can carry fleet data.
    autoTrackSessions: false,
    enabledBreadcrumbTypes: ['error', 'state'],
    onError(event) {
      delete event.device.id;
      // Also replaces the device id that Bugsnag substitutes for a missing user id.
      event.setUser(currentUser?.id);
      event.addMetadata('user', { role: currentUser?.role });
    },
  });

  return {
    setUser(user) {
      currentUser = user;
    },
    reportError: (error) => client.notify(error),
  };
}
