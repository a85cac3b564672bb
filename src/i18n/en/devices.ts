export const devices = {
  title: 'Device',
  count_one: '{{count, number}} device',
  count_other: '{{count, number}} devices',
  add: 'Add device',
  edit: 'Edit device',
  search: 'Search IMEI or model',
  empty: {
    title: 'No devices yet',
    message: 'Add each tracker by the IMEI on its label.',
  },
  imei: 'IMEI',
  imeiValue: 'IMEI {{imei}}',
  vehicle: 'Vehicle',
  noVehicle: 'No vehicle',
  status: { online: 'Online', offline: 'Offline' },
  protocol: 'Protocol',
  protocols: {
    http: {
      name: 'JSON',
      description: 'For your own firmware or integration, over HTTPS.',
      instructions: 'POST positions to this address, with the token as a Bearer token.',
    },
    osmand: {
      name: 'OsmAnd',
      description: "For Traccar Client, OsmAnd, GPSLogger and routers. It can't receive commands.",
      instructions:
        'Enter the address as the server URL in the tracking app or router. Any device identifier works.',
    },
    teltonika: {
      name: 'Teltonika',
      description: 'For the FMB and FMC series.',
      instructions:
        'Enter these in the Teltonika Configurator, with Codec 8 or Codec 8 Extended and the ignition element turned on.',
    },
    gt06: {
      name: 'GT06',
      description: 'For Concox, Jimi and compatible trackers.',
      instructions:
        "Send these by SMS as the tracker's manual describes. Set its time zone to UTC and connect the ACC wire.",
    },
  },
  speedUnit: 'Speed unit',
  speedUnits: { knots: 'Knots', kmh: 'km/h', mps: 'm/s' },
  commands: {
    title: 'Commands',
    none: 'None',
    engine_lock: 'Lock',
    engine_unlock: 'Unlock',
    status_request: 'Status',
  },
  form: {
    title: 'New device',
    submit: 'Save device',
    imeiPlaceholder: '15 digits',
    imeiHint: "On the tracker's label. For a phone, dial *#06#.",
    imeiRequired: "Enter the 15 digits on the tracker's label.",
    model: 'Model',
    modelPlaceholder: 'e.g. Teltonika FMB920',
    modelRequired: "Enter the tracker's model.",
    speedUnitHint: 'Traccar Client sends knots. OsmAnd and GPSLogger send m/s.',
    statusRequest: 'Status request',
    statusRequestHint: 'Asks the tracker to report now',
    engineControl: 'Engine lock and unlock',
    engineControlHint: 'Only if a starter relay is wired in',
    replacesDevice: 'Replaces the {{model}} that is in this vehicle now.',
  },
  profile: {
    lastContact: 'Last contact',
    noContact: 'No contact yet',
    noContactHint: 'Waiting for its first report',
    assign: 'Assign to a vehicle',
    changeVehicle: 'Change vehicle',
    unassignedHint: 'Its positions are rejected until it has one',
    details: 'Details',
  },
  setup: {
    title: 'Tracker setup',
    url: 'Address',
    osmAndUrl: 'Address for the OsmAnd app',
    gpsLoggerUrl: 'Address for GPSLogger',
    token: 'Token',
    host: 'Server',
    port: 'TCP port',
    tlsPort: 'TCP port, with TLS',
    copy: 'Copy {{label}}',
    copied: 'Copied',
    copyFailed: "Couldn't copy. Select the text instead.",
    shownOnce: {
      http: "Copy the token now. It won't be shown again.",
      osmand: "Copy the address now. Its token won't be shown again.",
    },
    tokenHidden: 'A token is shown only once; a manager can create a new one.',
    rotate: 'New token',
    rotateTitle: 'Replace the token?',
    rotateMessage:
      "The current token stops working at once. The tracker can't report until you enter the new one.",
    rotateConfirm: 'Replace token',
    rotated: 'Token replaced',
  },
  rejections: {
    title: 'Rejected positions',
    none: 'None rejected',
    latest: 'Most recent: {{time}}',
    clear: 'Clear rejected positions',
    cleared: 'Counts cleared',
    reasons: {
      no_fix: {
        title: 'No satellite fix',
        advice: 'Normal in a garage. Outdoors, check that the antenna faces the sky.',
      },
      zero_coordinates: {
        title: 'Position was 0, 0',
        advice: "The tracker hadn't found satellites yet. Leave it outdoors for a few minutes.",
      },
      out_of_range: {
        title: 'Impossible coordinates',
        advice: "Check that latitude and longitude are in degrees and aren't swapped.",
      },
      future_timestamp: {
        title: 'Dated in the future',
        advice: "Check the tracker's clock, and set its time zone to UTC.",
      },
      older_than_retention: {
        title: 'Too old to keep',
        advice: "Check the tracker's clock, or erase its stored records.",
      },
      device_unassigned: {
        title: 'No vehicle assigned',
        advice: 'Positions are kept only while the device is assigned to a vehicle.',
      },
      before_unassignment: {
        title: 'From its previous vehicle',
        advice: 'Recorded before the tracker was moved. Nothing to fix.',
      },
      malformed: {
        title: 'Unreadable report',
        advice: "Check the tracker's data format against the setup above.",
      },
    },
  },
  assignment: {
    addNew: 'Add a new device',
    move: {
      title: 'Move this tracker to {{vehicle}}?',
      message: "It's in {{previousVehicle}} now, which keeps its history but stops being tracked.",
      confirm: 'Move tracker',
    },
    replace: {
      title: 'Replace the tracker of {{vehicle}}?',
      message:
        'The {{previousModel}} in {{vehicle}} will be unassigned, and any current trip ends.',
      confirm: 'Replace tracker',
    },
    unassign: {
      title: 'Unassign the tracker of {{vehicle}}?',
      message: '{{vehicle}} keeps its history but stops being tracked, and any current trip ends.',
      confirm: 'Unassign tracker',
    },
  },
  archive: {
    action: 'Archive device',
    title: 'Archive this {{name}}?',
    message: 'It is unassigned from its vehicle and its reports are refused. You can restore it.',
    done: '{{name}} archived',
    restore: 'Restore device',
    restored: '{{name}} restored',
  },
} as const;
