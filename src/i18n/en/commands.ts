export const commands = {
  title: 'Commands',
  types: {
    engine_lock: {
      name: 'Lock engine',
      description: 'Only below {{speedLimit}}',
      queued: 'Lock requested',
    },
    engine_unlock: {
      name: 'Unlock engine',
      description: 'Lets the engine start again',
      queued: 'Unlock requested',
    },
    status_request: {
      name: 'Request status',
      description: 'Asks the tracker to report now',
      queued: 'Status requested',
    },
  },
  unavailable: {
    title: 'No commands available',
    noTracker: 'This vehicle has no tracker yet.',
    unsupported: "This vehicle's tracker doesn't take any command that you can send.",
    openVehicle: 'Open vehicle',
    openTracker: 'Open tracker',
  },
  lock: {
    title: 'Lock the engine of {{vehicleName}}?',
    message: 'Nobody will be able to drive it until a manager unlocks it.',
    messageWithOperator: '{{operatorName}} will not be able to drive until a manager unlocks it.',
    motion: {
      online: 'Moving, {{speed}}',
      idle: 'Standing, {{speed}}',
      parked: 'Parked, {{speed}}',
      offline: 'Offline, last at {{speed}}',
    },
    tooFast: 'Locks only below {{speedLimit}}',
  },
  history: {
    title: 'History',
    empty: 'No commands sent yet',
    automaticSender: 'Automatic',
    response: 'Tracker replied: {{response}}',
  },
  states: {
    queued: 'Queued',
    sent: 'Sent',
    acknowledged: 'Acknowledged',
    failed: 'Failed',
    timeout: 'Timed out',
  },
  outcomes: {
    queued: "Waiting for the tracker's next contact.",
    queuedLock: 'Waiting for a fresh report that shows the vehicle has stopped.',
    sent: 'Waiting for the tracker to confirm.',
    timeout: "The tracker didn't confirm within 2 minutes. The command won't be sent again.",
    confirmedLate: 'The tracker carried it out after all.',
  },
  failureReasons: {
    vehicle_moving: 'Not sent: the vehicle had started moving.',
    cancelled_by_unlock: 'Cancelled by an unlock before it was sent.',
    device_unassigned: 'Cancelled: the tracker was removed from this vehicle.',
    refused_by_tracker: 'The tracker refused it.',
    deferred_by_tracker: "Withdrawn: the tracker would have locked later, which isn't safe.",
  },
} as const;
