/** Keyed by `ApiError.code`. */
export const errors = {
  unknown: 'Something went wrong. Try again.',
  network_error: "Can't reach the server. Check your connection and try again.",
  timeout: 'The server took too long to answer. Try again.',
  service_unavailable: 'The server is unavailable right now. Try again in a minute.',
  unauthorized: 'Your session has ended. Sign in again.',
  access_denied:
    "That e-mail and password don't match an account. Ask your fleet admin for access.",
  too_many_attempts: 'Too many failed attempts. Wait 15 minutes and try again.',
  forbidden: "Your role doesn't allow this. Ask your fleet admin if you need it.",
  not_found: "This no longer exists, or you don't have access to it.",
  validation_error: "Some details aren't valid. Check them and try again.",
  body_too_large: 'This is too large to send.',
  mail_not_configured: "E-mail isn't set up on this server. Ask your fleet admin.",
  mail_delivery_failed: "The mail server isn't answering. Try again in a minute.",
  mail_rejected: 'The mail server refused this e-mail. Check the addresses.',
} as const;

/** Keyed by `FieldError.code`. A key `<code>_<field>` takes precedence for that field. */
export const fieldErrors = {
  unknown: "This value isn't valid.",
  missing: 'Fill in this field.',
  duplicate: 'This is already in use.',
  string_too_short: 'This is too short.',
  string_too_long: 'This is too long.',
  greater_than_equal: 'This is too low.',
  less_than_equal: 'This is too high.',
} as const;
