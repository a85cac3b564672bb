/** Keyed by `ApiError.code`. */
export const errors = {
  unknown: 'Something went wrong. Try again.',
  network_error: "Can't reach the server. Check your connection and try again.",
  timeout: 'The server took too long to answer. Try again.',
  internal_error: 'The server ran into a problem. Try again.',
  service_unavailable: 'The server is unavailable right now. Try again in a minute.',
  unauthorized: 'Your session has ended. Sign in again.',
  access_denied:
    "That e-mail and password don't match an account. Ask your fleet admin for access.",
  sso_not_configured:
    "Single sign-on isn't set up for this e-mail. Use your password, or ask your fleet admin.",
  sso_unavailable: "Your company's sign-in service isn't answering. Try again in a minute.",
  sso_rejected: "Your company's sign-in wasn't completed. Try again, or ask your fleet admin.",
  sso_expired: 'Signing in took too long. Try again.',
  sso_email_unverified:
    "Your company account's e-mail isn't verified. Ask your fleet admin for access.",
  sso_access_denied: "That company account can't use Roadstead. Ask your fleet admin for access.",
  too_many_attempts: 'Too many failed attempts. Wait 15 minutes and try again.',
  forbidden: "Your role doesn't allow this. Ask your fleet admin if you need it.",
  not_found: "This no longer exists, or you don't have access to it.",
  validation_error: "Some details aren't valid. Check them and try again.",
  no_device: 'This vehicle has no tracker to send the command to.',
  command_unsupported: "This vehicle's tracker doesn't support that command.",
  no_position: "Not locked: the vehicle hasn't reported a position yet, so it may be moving.",
  position_stale:
    'Not locked: the last position is over a minute old, so the vehicle may be moving. Try again after its next report.',
  vehicle_moving: 'Not locked: the vehicle is moving. Try again once it has stopped.',
  idempotency_key_reused: "The command wasn't sent. Close this screen and send it again.",
  vehicle_archived: 'That vehicle is archived. Restore it first.',
  body_too_large: 'This is too large to send.',
  trip_running: 'This trip is still in progress. Protect it after it ends.',
  report_too_large: 'This report has too many rows for one file. Choose a shorter range.',
  mail_not_configured: "E-mail isn't set up on this server. Ask your fleet admin.",
  mail_delivery_failed: "The mail server isn't answering. Try again in a minute.",
  mail_rejected: 'The mail server refused this e-mail. Check the addresses.',
} as const;

/** For a user who has left the screen or sheet that sent the request. */
export const actionErrors = {
  save: "Couldn't save your change. {{reason}}",
  delete: "Couldn't delete that. {{reason}}",
  acknowledge: "Couldn't acknowledge. {{reason}}",
  sendCommand: "Couldn't send your command. {{reason}}",
} as const;

/** Keyed by `FieldError.code`. A key `<code>_<field>` takes precedence for that field. */
export const fieldErrors = {
  unknown: "This value isn't valid.",
  missing: 'Fill in this field.',
  duplicate: 'This is already in use.',
  duplicate_plate: 'Another vehicle already has this plate.',
  duplicate_imei: 'A device with this IMEI is already registered.',
  duplicate_userId: 'This account is already linked to another operator.',
  invalid_imei: 'An IMEI has exactly 15 digits. Check it against the label.',
  invalid_phone: 'Enter a phone number, such as +1 416 555 0107.',
  invalid_image: "That file isn't a readable JPEG or PNG photo. Choose another.",
  too_many_pixels: 'That photo is over 50 megapixels. Choose a smaller one.',
  device_archived: 'That device is archived. Restore it first.',
  operator_inactive: 'That operator is inactive. Restore them first.',
  password_incorrect: "That isn't your current password.",
  password_too_short: 'This password is too short.',
  password_too_long:
    'This password is too long. Use up to 72 characters, or fewer with accents or emoji.',
  invalid_recipient: 'Someone you chose can no longer read reports.',
  string_too_short: 'This is too short.',
  string_too_long: 'This is too long.',
  greater_than_equal: 'This is too low.',
  less_than_equal: 'This is too high.',
  polygon_self_intersects: "Edges can't cross. Move a corner or undo the last one.",
  polygon_too_wide: "A geofence can't cross the 180° meridian. Draw one on each side.",
  duplicate_name: 'This name is already in use.',
  duplicate_kind: 'This vehicle already has this document. Renew that one instead.',
} as const;
